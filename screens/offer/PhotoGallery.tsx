import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Photo from '../../components/Photo';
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

export default function PhotoGallery({ offer }: { offer: Offer }): ReactElement {
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const urls = offer.photos.length > 0 ? offer.photos : [null];
  return (
    <View
      className="aspect-[3/2] w-full"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIndex(width > 0 ? Math.round(nativeEvent.contentOffset.x / width) : 0)
        }
      >
        {urls.map((url, photoIndex) => (
          <View key={photoIndex} style={{ width }}>
            <Photo
              url={url}
              category={offer.contentsCategory}
              size="full"
              className="aspect-[3/2] w-full"
            />
          </View>
        ))}
      </ScrollView>
      {urls.length > 1 && <PageIndicator index={index} total={urls.length} />}
    </View>
  );
}
