import type { MapViewport } from '../../utils/mapCamera';

/** Space that a pin takes above and on each side of its point. */
const PIN_CLEARANCE = 52;
const SELECTED_PIN_CLEARANCE = 68;
const ATTRIBUTION_HEIGHT = 36;
const CONTROL_SIZE = 56;

interface MapLayout {
  width: number;
  height: number;
  headerHeight: number;
  tabBarHeight: number;
  cardHeight: number;
}

interface MapViewports {
  /** Clear of the list button, with no card open. */
  viewport: MapViewport;
  /** Clear of the open card and of the round controls above it. */
  selectionViewport: MapViewport;
}

export function buildViewports({
  width,
  height,
  headerHeight,
  tabBarHeight,
  cardHeight,
}: MapLayout): MapViewports {
  const bottom = tabBarHeight + ATTRIBUTION_HEIGHT;
  return {
    viewport: {
      width,
      height,
      padding: {
        top: headerHeight + PIN_CLEARANCE,
        left: PIN_CLEARANCE,
        right: PIN_CLEARANCE,
        bottom: bottom + CONTROL_SIZE,
      },
    },
    selectionViewport: {
      width,
      height,
      padding: {
        top: headerHeight + SELECTED_PIN_CLEARANCE,
        left: SELECTED_PIN_CLEARANCE,
        right: SELECTED_PIN_CLEARANCE + CONTROL_SIZE,
        bottom: bottom + cardHeight,
      },
    },
  };
}
