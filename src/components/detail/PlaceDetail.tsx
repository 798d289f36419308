/** One place, and what can be done with it. */
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useStrings } from '@/hooks/usePreferences';
import { copyText, openNavigation } from '@/services/handoff';
import { countVisit } from '@/stores/places';
import { ask } from '@/stores/question';
import { changeSettings } from '@/stores/settings';
import type { Place } from '@/types/place';
import { formatPoint } from '@/utils/format/coordinates';

import { AccessNotice } from '../position/AccessNotice';
import { ActionButton } from '../ui/ActionButton';
import { BottomBar, ScrollColumn } from '../ui/ScrollColumn';
import { WrapRow, GROW } from '../ui/Panel';
import { DetailFacts } from './DetailFacts';
import { DetailMetrics } from './DetailMetrics';
import { RoadButton } from './RoadButton';

export function PlaceDetail({ place }: { place: Place }): ReactElement {
  const { detail, compass, common } = useStrings();
  const [isCopied, setCopied] = useState(false);
  const { id, visitCount } = place;

  async function copy(): Promise<void> {
    const hasCopied = await copyText(formatPoint(place));
    setCopied(hasCopied);
    if (!hasCopied) void ask({ title: detail.copyFailed, body: formatPoint(place), confirm: common.ok });
  }

  async function navigate(): Promise<void> {
    if (await openNavigation(place)) return void countVisit(place);
    if (
      await ask({
        title: detail.noNavigator,
        body: formatPoint(place),
        confirm: detail.copy,
        cancel: common.close,
      })
    )
      await copy();
  }

  function pointAtPlace(): void {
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
            label={detail.edit}
            icon="create-outline"
            testID="edit-place"
            onPress={() => router.navigate({ pathname: '/place/[id]/edit', params: { id } })}
            style={GROW}
          />
          <ActionButton
            label={visitCount > 0 ? `${detail.markVisited} (${visitCount})` : detail.markVisited}
            icon="checkmark-circle-outline"
            onPress={() => countVisit(place)}
            style={GROW}
          />
          <RoadButton place={place} />
        </WrapRow>
        <DetailFacts place={place} isCopied={isCopied} onCopy={copy} />
      </ScrollColumn>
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
