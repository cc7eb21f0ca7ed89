import type { ReactNode } from 'react';
import { View } from 'react-native';
import { conflictTexts, settingsText } from '../../data/locales/restoreText';
import type { Restore } from '../../data/saved/restore';
import { Hint, Txt } from '../controls/content/Txt';
import { Button } from '../controls/keys/Button';
import { type Closable, Sheet } from '../controls/layout/Sheet';
import { useWords } from '../controls/words';

const MOST_NAMED = 20;

interface ConflictSheetProps extends Closable {
  readonly restore: Restore;
  readonly onChoose: (conflicts: 'take' | 'keep') => void;
}

export function ConflictSheet({ restore, onChoose, onClose }: ConflictSheetProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const named = conflictTexts(restore, MOST_NAMED, words);
  const others = restore.designs.length + restore.capacitors.length - named.length;
  const settings = settingsText(restore.settings, words);
  return (
    <Sheet title={t('restore.differs')} onClose={onClose}>
      <View className="gap-3 px-4 py-3">
        {named.map(({ name, here, inFile }, index) => (
          <View key={index} testID="restore-conflict" accessible>
            <Txt bold>{name}</Txt>
            <Hint>{t('restore.here', { text: here })}</Hint>
            <Hint>{t('restore.inFile', { text: inFile })}</Hint>
          </View>
        ))}
        {others > 0 && <Txt>{t('restore.others', { total: others })}</Txt>}
        {settings !== undefined && <Txt testID="restore-settings">{t('restore.willSet', { settings })}</Txt>}
        {(['take', 'keep'] as const).map((choice) => (
          <Button
            key={choice}
            testID={`restore-${choice}`}
            label={t(`restore.${choice}`)}
            onPress={() => onChoose(choice)}
          />
        ))}
      </View>
    </Sheet>
  );
}
