/** One place, and what can be done with it. */
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSetting, useStrings } from '@/hooks/usePreferences';
import { copyText } from '@/services/clipboard';
import { openNavigation, sharePlace } from '@/services/handoff';
import { useJourneyStore } from '@/stores/journey';
import { countVisit, findPlace } from '@/stores/places';
import { ask } from '@/stores/question';
import { changeSettings } from '@/stores/settings';
import type { Place } from '@/types/place';
import { formatPoint } from '@/utils/format/coordinates';

import { AccessNotice } from '../position/AccessNotice';
import { SignalHint } from '../position/SignalHint';
import { ActionButton } from '../ui/ActionButton';
import { BottomBar, ScrollColumn } from '../ui/ScrollColumn';
import { WrapRow, GROW } from '../ui/Panel';
import { DetailFacts } from './DetailFacts';
import { DetailMetrics } from './DetailMetrics';
import { RoadButton } from './RoadButton';
import { VisitButton } from './VisitButton';

const APP_SWITCH_MS = 1500;

export function PlaceDetail({ place }: { place: Place }): ReactElement {
  const { detail, compass, common, destination } = useStrings();
  const [isCopied, setCopied] = useState(false);
  const isNavigating = useRef(false);
  const { id } = place;
  const isDestination = useSetting('destinationId') === id;

  async function copy(text: string): Promise<void> {
    const hasCopied = await copyText(text);
    setCopied(hasCopied);
    if (!hasCopied) void ask({ title: detail.copyFailed, body: text, confirm: common.ok });
  }

  async function offerCopy(title: string, text: string): Promise<void> {
    if (await ask({ title, body: text, confirm: detail.copy, cancel: common.close })) await copy(text);
  }

  async function navigate(): Promise<void> {
    // The other app may take seconds to open, which invites a second press.
    if (isNavigating.current) return;
    isNavigating.current = true;
    changeSettings({ destinationId: id });
    const hasOpened = await openNavigation(place);
    setTimeout(() => (isNavigating.current = false), hasOpened ? APP_SWITCH_MS : 0);
    if (hasOpened) countVisit(findPlace(id) ?? place);
    else await offerCopy(detail.noNavigator, formatPoint(place));
  }

  async function share(): Promise<void> {
    const unshared = await sharePlace(place);
    if (unshared) await offerCopy(detail.noShareSheet, unshared);
  }

  async function pointAtPlace(): Promise<void> {
    const endsDeadline = !isDestination && useJourneyStore.getState().value.deadline !== null;
    const question = { title: destination.dropTitle, body: destination.dropBody, confirm: destination.drop };
    if (endsDeadline && !(await ask({ ...question, cancel: common.cancel }))) return;
    changeSettings({ destinationId: id });
    router.navigate('/compass');
  }

  return (
    <>
      <ScrollColumn>
        <AccessNotice />
        <DetailMetrics place={place} />
        <WrapRow>
          <ActionButton
            label={isDestination ? detail.clearDestination : detail.setDestination}
            icon={isDestination ? 'flag' : 'flag-outline'}
            emphasis={isDestination ? 'tinted' : 'plain'}
            onPress={() => changeSettings({ destinationId: isDestination ? null : id })}
            style={styles.wholeLine}
          />
          <ActionButton
            label={detail.edit}
            icon="create-outline"
            testID="edit-place"
            onPress={() => router.navigate({ pathname: '/place/[id]/edit', params: { id } })}
            style={GROW}
          />
          {!place.isCar && <VisitButton place={place} />}
          <RoadButton place={place} />
        </WrapRow>
        <DetailFacts
          place={place}
          isCopied={isCopied}
          onCopy={() => copy(formatPoint(place))}
          onShare={share}
        />
      </ScrollColumn>
      <SignalHint />
      <BottomBar>
        <ActionButton
          label={detail.navigate}
          icon="navigate"
          emphasis="filled"
          onPress={navigate}
          style={GROW}
        />
        <ActionButton
          label={compass.title}
          icon="compass-outline"
          emphasis="tinted"
          onPress={pointAtPlace}
          style={GROW}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  wholeLine: { width: '100%' },
});
