import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { RowContent } from '../../components/controls/RowContent';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useRuntime } from '../../hooks/useRuntime';
import { commonStrings } from '../../localization/common';
import { subscriptionStrings as strings } from '../../localization/subscription';
import type {
  BillingOutcome,
  OfferState,
} from '../../stores/subscriptionStore';
import { LegalLinksRow } from './LegalLinksRow';
import { SettingsSection } from './SettingsSection';

const RESULT_TONES = {
  active: 'success',
  pending: 'warning',
  cancelled: 'info',
  notFound: 'info',
  failed: 'error',
} as const;

function getOutcomeMessage({ operation, result }: BillingOutcome): string {
  return operation === 'purchase'
    ? strings.purchaseResults[result]
    : strings.restoreResults[result];
}

function getSubscribeLabel(offer: OfferState, isPurchasing: boolean): string {
  if (offer.status !== 'ready') {
    return strings.loadingOffer;
  }
  const { count, unit } = offer.period;
  return isPurchasing
    ? strings.purchasing
    : strings.formatSubscribe(offer.displayPrice, count, unit);
}

function OfferActions(): ReactElement {
  const { subscription } = useRuntime();
  const { offer, runningOperation } = useStore(subscription.store);

  if (offer.status === 'error') {
    return (
      <>
        <Notice
          tone="error"
          message={strings.offerError}
          testID="settings-offer-notice"
        />
        <Button
          label={commonStrings.retry}
          onPress={subscription.loadOffer}
          testID="settings-offer-retry-button"
        />
      </>
    );
  }
  const isPurchasing = runningOperation === 'purchase';
  return (
    <>
      <Button
        label={getSubscribeLabel(offer, isPurchasing)}
        isBusy={offer.status === 'loading' || isPurchasing}
        isDisabled={runningOperation !== null}
        onPress={() => subscription.runOperation('purchase')}
        testID="settings-subscribe-button"
      />
      <Button
        variant="secondary"
        label={strings.restore}
        isBusy={runningOperation === 'restore'}
        isDisabled={runningOperation !== null}
        onPress={() => subscription.runOperation('restore')}
        testID="settings-restore-button"
      />
      <AppText variant="caption" color="secondaryText" isCentered>
        {strings.terms}
      </AppText>
    </>
  );
}

export function SubscriptionCard(): ReactElement {
  const { services, subscription } = useRuntime();
  const openUrl = useOpenUrl(strings.linkError);
  const { adsRemoved, outcome } = useStore(subscription.store);

  useEffect(() => {
    subscription.loadOffer();
  }, [subscription]);

  return (
    <SettingsSection title={strings.sectionTitle}>
      <RowContent
        icon={adsRemoved ? 'check-decagram' : 'advertisements-off'}
        accent={adsRemoved ? 'green' : 'amber'}
        title={adsRemoved ? strings.activeTitle : strings.title}
        description={
          adsRemoved ? strings.activeDescription : strings.description
        }
      />
      {outcome && (
        <Notice
          tone={RESULT_TONES[outcome.result]}
          message={getOutcomeMessage(outcome)}
          testID="settings-subscription-notice"
        />
      )}
      {adsRemoved ? (
        <Button
          variant="secondary"
          icon="open-in-new"
          label={strings.manage}
          onPress={() => openUrl(services.billing.getManagementUrl())}
          testID="settings-manage-button"
        />
      ) : (
        <OfferActions />
      )}
      {services.legalLinks && <LegalLinksRow links={services.legalLinks} />}
    </SettingsSection>
  );
}
