/** Settings. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { EraseDamagedRow } from '@/components/frame/StorageNotice';
import { ModeOptions } from '@/components/places/ModeOptions';
import { ModeSpeedField } from '@/components/settings/ModeSpeedField';
import { TransferRows } from '@/components/settings/TransferRows';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { LinkRow } from '@/components/ui/LinkRow';
import { Options } from '@/components/ui/Options';
import { WrapRow, Section } from '@/components/ui/Panel';
import { useStrings } from '@/hooks/usePreferences';
import { changeSettings, useSettingsStore } from '@/stores/settings';
import { APPEARANCES, LANGUAGE_CHOICES, TRAVEL_MODES, UNITS } from '@/types/settings';

const HALF = { flexGrow: 1, flexBasis: '40%' } as const;

export function SettingsScreen(): ReactElement {
  const { settings, units, list, transfer, display, help, about } = useStrings();
  const { unit, appearance, language } = useSettingsStore((state) => state.value);
  return (
    <Screen title={settings.title}>
      <ScrollColumn>
        <Section title={settings.unit}>
          <Options
            label={settings.unit}
            values={UNITS}
            names={units}
            minWidth={100}
            chosen={unit}
            onChoose={(chosen) => changeSettings({ unit: chosen })}
          />
        </Section>
        <Section title={list.mode}>
          <ModeOptions />
        </Section>
        <Section title={settings.speeds}>
          <WrapRow>
            {TRAVEL_MODES.map((mode) => (
              <View key={`${mode}-${unit}`} style={HALF}>
                <ModeSpeedField mode={mode} unit={unit} />
              </View>
            ))}
          </WrapRow>
        </Section>
        <Section title={transfer.title}>
          <LinkRow
            label={display.title}
            icon="list-outline"
            onPress={() => router.navigate('/settings/display')}
          />
          <TransferRows />
        </Section>
        <Section title={settings.appearance}>
          <Options
            label={settings.appearance}
            values={APPEARANCES}
            names={settings.appearances}
            chosen={appearance}
            onChoose={(chosen) => changeSettings({ appearance: chosen })}
          />
        </Section>
        <Section title={settings.language}>
          <Options
            label={settings.language}
            values={LANGUAGE_CHOICES}
            names={settings.languages}
            chosen={language}
            onChoose={(chosen) => changeSettings({ language: chosen })}
          />
        </Section>
        <EraseDamagedRow />
        <LinkRow label={help.title} icon="help-circle-outline" onPress={() => router.navigate('/help')} />
        <LinkRow
          label={about.title}
          icon="information-circle-outline"
          onPress={() => router.navigate('/about')}
        />
      </ScrollColumn>
    </Screen>
  );
}
