import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import type { DraftForm } from '../../hooks/forms/useDraftForm';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { createRequiredContext } from '../../utils/createRequiredContext';
import ActionButton from '../ActionButton';
import Callout from '../Callout';
import Icon from '../Icon';
import ScreenLayout from '../ScreenLayout';
import ScrollContent from '../ScrollContent';
import ThemedText from '../ThemedText';

const SCROLL_MARGIN = 12;

const [ErrorScrollProvider, useErrorScroll] = createRequiredContext<{
  scrollTarget: { field: string } | null;
  scrollToView: (view: View) => void;
}>('ErrorScrollContext');

interface FieldAnchorProps {
  field: string | string[];
  children: ReactNode;
  className?: string;
}

/** Scrolls into view when `field` is the first invalid field of a rejected submit. */
export function FieldAnchor({ field, children, className }: FieldAnchorProps): ReactElement {
  const { scrollTarget, scrollToView } = useErrorScroll();
  const viewRef = useRef<View>(null);
  const isTarget = scrollTarget !== null && [field].flat().includes(scrollTarget.field);

  useEffect(() => {
    if (isTarget && viewRef.current) {
      scrollToView(viewRef.current);
    }
  }, [scrollTarget, isTarget, scrollToView]);

  return (
    <View ref={viewRef} collapsable={false} className={className}>
      {children}
    </View>
  );
}

function RestoredDraftBanner({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 rounded-field bg-surface-muted pl-3.5">
      <Icon icon={RotateCcw} size={18} color="body" />
      <ThemedText variant="caption" color="body" className="flex-1 py-2">
        {t('staff.draft.restored')}
      </ThemedText>
      <ActionButton
        label={t('staff.draft.discard')}
        variant="text"
        size="small"
        onPress={onDiscard}
      />
    </View>
  );
}

interface DraftFormLayoutProps {
  form: Pick<
    DraftForm<unknown, string>,
    'isDraftRestored' | 'resetForm' | 'scrollTarget' | 'submitError'
  >;
  topBar: ReactNode;
  actions: ReactNode;
  children: ReactNode;
}

/** The screen around a `useDraftForm` form. */
export default function DraftFormLayout({
  form,
  topBar,
  actions,
  children,
}: DraftFormLayoutProps): ReactElement {
  const { getErrorMessage } = useErrorMessages();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
      );
    }
  }, []);

  return (
    <ScreenLayout
      footer={
        <>
          {form.submitError !== null && (
            <Callout tone="danger" message={getErrorMessage(form.submitError)} />
          )}
          {actions}
        </>
      }
    >
      {topBar}
      <ScrollContent ref={scrollRef} hasFooter className="px-5">
        <View ref={contentRef} collapsable={false} className="gap-5 pt-2">
          {form.isDraftRestored && <RestoredDraftBanner onDiscard={form.resetForm} />}
          <ErrorScrollProvider value={{ scrollTarget: form.scrollTarget, scrollToView }}>
            {children}
          </ErrorScrollProvider>
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
}
