import Headset from 'lucide-react-native/icons/headset';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import Skeleton from '../../components/Skeleton';
import StatusMessage from '../../components/StatusMessage';
import ThreadCard from '../../components/support/ThreadCard';
import TopBar from '../../components/TopBar';
import { useSupportThreadsQuery } from '../../hooks/support/useSupportQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function ThreadListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map(index => (
        <View key={index} className="mx-5 my-1.5 gap-3 rounded-card bg-surface p-4">
          <View className="flex-row gap-3">
            <View className="h-11 w-11 rounded-field bg-surface-muted" />
            <View className="flex-1 gap-2">
              <View className="h-5 w-2/5 rounded-badge bg-surface-muted" />
              <View className="h-4 rounded-badge bg-surface-muted" />
            </View>
          </View>
          <View className="h-6 w-24 rounded-badge bg-surface-muted" />
        </View>
      ))}
    </Skeleton>
  );
}

function ThreadList(): ReactElement {
  const { t } = useTranslation();
  const query = useSupportThreadsQuery();
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<ThreadListSkeleton />} />;
  }
  return (
    <>
      <OfflineBanner dataUpdatedAt={query.dataUpdatedAt} />
      {query.data.length === 0 ? (
        <ScrollContent hasFooter className="">
          <StatusMessage
            icon={Headset}
            title={t('support.empty.title')}
            description={t('support.empty.description')}
          />
        </ScrollContent>
      ) : (
        <PagedList
          query={query}
          data={query.data}
          keyExtractor={thread => thread.id}
          renderItem={({ item }) => <ThreadCard thread={item} />}
        />
      )}
    </>
  );
}

export default function SupportThreadsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenLayout
      footer={
        <ActionButton
          label={t('support.startThread')}
          icon={SquarePen}
          onPress={() => navigation.navigate('NewSupportThread')}
        />
      }
    >
      <TopBar title={t('support.title')} />
      <ThreadList />
    </ScreenLayout>
  );
}
