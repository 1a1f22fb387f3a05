import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, Pressable, View } from 'react-native';
import CityList from '../../components/cities/CityList';
import ConfirmDialog from '../../components/ConfirmDialog';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import ThemedText from '../../components/ThemedText';
import TopBar from '../../components/TopBar';
import { useFilters } from '../../contexts/FiltersContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useUpdateUserMutation } from '../../hooks/account/useUpdateUserMutation';
import { useCart } from '../../hooks/cart/useCart';
import { useCitiesQuery } from '../../hooks/cities/useCitiesQuery';
import { useCitySuggestionQuery } from '../../hooks/cities/useCitySuggestionQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import type { City } from '../../shared/contract/cities';
import CitySuggestionCard from './CitySuggestionCard';

/** The data's CC BY 4.0 licence requires this link. */
const DB_IP_URL = 'https://db-ip.com';

function InitialTitle(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1 pt-4">
      <ThemedText role="heading" variant="display">
        {t('city.title')}
      </ThemedText>
      <ThemedText color="muted">{t('city.description')}</ThemedText>
    </View>
  );
}

function AttributionLink(): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useErrorMessages();
  return (
    <Pressable
      role="link"
      onPress={() => void Linking.openURL(DB_IP_URL).catch(showErrorToast)}
      className="mt-auto min-h-11 justify-center self-center active:opacity-60"
    >
      <ThemedText variant="caption" color="muted" className="underline">
        {t('city.attribution')}
      </ThemedText>
    </Pressable>
  );
}

export default function CitySelectScreen({ route }: { route: { name: string } }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { cityId } = useCurrentUser();
  const { showErrorToast } = useErrorMessages();
  const { clearFilters } = useFilters();
  const cart = useCart();
  const citiesQuery = useCitiesQuery();
  const suggestedCity = useCitySuggestionQuery().data;
  const updateUser = useUpdateUserMutation();
  const [unconfirmedCity, setUnconfirmedCity] = useState<City | null>(null);
  const isInitial = route.name === 'InitialCitySelect';
  const pendingCityId = updateUser.isPending ? updateUser.variables.cityId : undefined;

  function conflictsWithCart(city: City): boolean {
    return cart.cityId !== null && cart.cityId !== city.id;
  }

  async function saveCity(city: City): Promise<void> {
    setUnconfirmedCity(null);
    await updateUser.mutateAsync({ cityId: city.id });
    clearFilters();
    if (conflictsWithCart(city)) {
      cart.clearCart();
    }
    // On the first run, the saved city makes the navigator replace this screen.
    if (!isInitial && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function selectCity(city: City): void {
    Keyboard.dismiss();
    if (city.id === cityId) {
      navigation.goBack();
    } else if (conflictsWithCart(city)) {
      setUnconfirmedCity(city);
    } else {
      saveCity(city).catch(showErrorToast);
    }
  }

  return (
    <ScreenLayout>
      {!isInitial && <TopBar title={t('city.title')} />}
      {citiesQuery.data && <OfflineBanner dataUpdatedAt={citiesQuery.dataUpdatedAt} />}
      <ScrollContent keyboardDismissMode="interactive">
        {isInitial && <InitialTitle />}
        <CityList
          showsOfferCounts
          selectedCityId={cityId}
          pendingCityId={pendingCityId}
          onSelect={selectCity}
          header={
            suggestedCity &&
            suggestedCity.id !== cityId && (
              <CitySuggestionCard
                city={suggestedCity}
                isSaving={pendingCityId === suggestedCity.id}
                onConfirm={() => selectCity(suggestedCity)}
              />
            )
          }
        />
        <AttributionLink />
      </ScrollContent>
      {unconfirmedCity && (
        <ConfirmDialog
          title={t('city.cartDialog.title')}
          message={t('city.cartDialog.message', { count: cart.boxCount })}
          confirmLabel={t('city.change')}
          cancelLabel={t('city.cartDialog.keep')}
          onConfirm={() => void saveCity(unconfirmedCity).catch(showErrorToast)}
          onCancel={() => setUnconfirmedCity(null)}
        />
      )}
    </ScreenLayout>
  );
}
