import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import Photo from '../../components/Photo';
import ThemedText from '../../components/ThemedText';
import type { StaffOrder } from '../../shared/contract/orders';

export default function AcceptedOrder({ order }: { order: StaffOrder }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {order.items.map(item => (
        <Card key={item.offerId} className="flex-row items-center gap-3.5 p-3.5">
          <Photo
            url={item.photoUrl}
            category={item.contentsCategory}
            className="h-[72px] w-[72px] rounded-field"
          />
          <View className="flex-1">
            <ThemedText variant="numberDisplay">
              {t('codeCheck.accepted.quantity', { qty: item.qty })}
            </ThemedText>
            <ThemedText variant="title">{item.title}</ThemedText>
          </View>
        </Card>
      ))}
      <View>
        <ThemedText variant="row" className="text-center">
          {t('common.orderNumber', { number: order.number })}
        </ThemedText>
        <ThemedText color="body" className="text-center">
          {t('codeCheck.accepted.description')}
        </ThemedText>
      </View>
    </>
  );
}
