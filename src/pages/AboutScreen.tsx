/** Version, privacy and third-party licences. */
import licences from '@assets/licences.json';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { ActionButton } from '@/components/ui/ActionButton';
import { CENTRED } from '@/components/ui/ScrollColumn';
import { Label, SectionLabel } from '@/components/ui/Label';
import { LinkRow } from '@/components/ui/LinkRow';
import { Dialog } from '@/components/ui/Overlay';
import { GROW, Section } from '@/components/ui/Panel';
import { useStrings } from '@/hooks/usePreferences';
import { appVersion } from '@/services/appInfo';
import { space } from '@/theme/metrics';

export function AboutScreen(): ReactElement {
  const { about, appName, common } = useStrings();
  const [open, setOpen] = useState<{ name: string; text: number } | null>(null);
  const close = (): void => setOpen(null);

  const header = (
    <View style={styles.header}>
      <View>
        <Label size="xl" weight="700">
          {appName}
        </Label>
        <Label tone="second">{about.version(appVersion)}</Label>
      </View>
      <Section title={about.privacy}>
        <Label>{about.privacyText}</Label>
      </Section>
      <SectionLabel>{about.licences}</SectionLabel>
    </View>
  );
  return (
    <Screen title={about.title}>
      <View style={[CENTRED, styles.list]}>
        <FlashList
          data={licences.packages}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <LinkRow label={item.name} icon="document-text-outline" onPress={() => setOpen(item)} />
            </View>
          )}
        />
      </View>
      {open && (
        <Dialog
          title={open.name}
          onClose={close}
          buttons={<ActionButton label={common.close} testID="dialog-cancel" onPress={close} style={GROW} />}
        >
          <Label size="xs" tone="second" selectable>
            {licences.texts[open.text].join('\n\n')}
          </Label>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: space.md, padding: space.md, paddingBottom: space.sm },
  row: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
