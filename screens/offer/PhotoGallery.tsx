import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Photo from '../../components/Photo';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Offer } from '../../shared/contract/offers';

function PageIndicator({ index, total }: { index: number; total: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('offer.photoPosition', { number: index + 1, total })}
      className="absolute bottom-9 right-5 flex-row gap-1.5 rounded-full bg-black/40 px-2 py-1.5"
    >
      {Array.from({ length: total }, (_, dotIndex) => (
        <View
          key={dotIndex}
          className={clsx(
            'h-1.5 rounded-full',
            dotIndex === index ? 'w-4 bg-white' : 'w-1.5 bg-white/60',
          )}
        />
      ))}
    </View>
  );
}

/** Fills its parent. */
export default function PhotoGallery({ offer }: { offer: Offer }): ReactElement {
  const [size, measureGallery] = useMeasuredSize();
  const [index, setIndex] = useState(0);

  function renderPhoto(url: string | undefined): ReactElement {
    return <Photo url={url} category={offer.contentsCategory} size="full" className="flex-1" />;
  }

  if (offer.photos.length <= 1) {
    return renderPhoto(offer.photos[0]);
  }
  return (
    <View className="flex-1" onLayout={measureGallery}>
      {size && (
        <ScrollView
          horizontal
          pagingEnabled
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={event => setIndex(Math.round(event.nativeEvent.contentOffset.x / size.width))}
        >
          {offer.photos.map((url, photoIndex) => (
            <View key={photoIndex} style={{ width: size.width, height: size.height }}>
              {renderPhoto(url)}
            </View>
          ))}
        </ScrollView>
      )}
      <PageIndicator index={index} total={offer.photos.length} />
    </View>
  );
}
