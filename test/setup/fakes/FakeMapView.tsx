import { Fragment, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Jumps to each target camera. Tests read its props and fire its events through the `map` test id. */
export default function FakeMapView({ markers, ...props }) {
  const reportCamera = useEffectEvent(camera => props.onCameraChange?.(camera));
  useEffect(() => {
    reportCamera(props.targetCamera);
  }, [props.targetCamera]);

  return (
    <>
      <View testID="map" {...props} />
      {markers.map(({ id, element }) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </>
  );
}
