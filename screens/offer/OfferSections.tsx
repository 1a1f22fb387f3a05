import Gift from 'lucide-react-native/icons/gift';
import Leaf from 'lucide-react-native/icons/leaf';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sprout from 'lucide-react-native/icons/sprout';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import InfoCard from '../../components/catalog/InfoCard';
import SectionTitle from '../../components/SectionTitle';
import ThemedText from '../../components/ThemedText';
import type { Offer } from '../../shared/contract/offers';

const DIET_ICONS = { halal: MoonStar, vegetarian: Leaf, vegan: Sprout };

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="mt-3 gap-2">
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

/** The texts that a buyer should read before ordering. */
export default function OfferSections({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { description, diets, allergenNote, terms } = offer;
  return (
    <>
      <Section title={t('offer.contents.title')}>
        {description !== '' && <ThemedText color="body">{description}</ThemedText>}
        <InfoCard
          icon={Gift}
          tone="warning"
          title={t('offer.contents.noteTitle')}
          description={t('offer.contents.note')}
        />
      </Section>

      <Section title={t('offer.dietAndAllergens')}>
        {diets.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {diets.map(diet => (
              <Badge
                key={diet}
                tone="success"
                icon={DIET_ICONS[diet]}
                label={t(`common.diet.${diet}`)}
              />
            ))}
          </View>
        )}
        {allergenNote !== '' && <ThemedText color="body">{allergenNote}</ThemedText>}
        {(diets.length > 0 || allergenNote !== '') && (
          <ThemedText variant="caption" color="muted">
            {t('offer.sellerStatement')}
          </ThemedText>
        )}
        {allergenNote === '' && <ThemedText color="body">{t('offer.noAllergenNote')}</ThemedText>}
      </Section>

      <Section title={t('offer.terms')}>
        {terms !== '' && <ThemedText color="body">{terms}</ThemedText>}
        <ThemedText color="body">{t('offer.pickupInstructions')}</ThemedText>
      </Section>
    </>
  );
}
