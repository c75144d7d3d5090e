import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { readMoveFile } from '../../data/move/readMoveFile';
import { useData } from '../../data/react';
import type { MoveFile } from '../../rules/move/moveFile';
import { Ghost } from '../../ui/art/Ghost';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { usePorts } from '../../ui/ports';
import { useAppNavigation } from '../../ui/routes';
import { StackScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ImportSheet } from './ImportSheet';
import { ProblemSheet } from './ProblemSheet';

/** Shared by both results, so that a successful retry replaces the error toast. */
const IMPORT_TOAST_ID = 'import';

export function MoveScreen() {
  const { t } = useLingui();
  const { sharer } = usePorts();
  const data = useData();
  const navigation = useAppNavigation();
  const [read, setRead] = useState<Awaited<ReturnType<typeof readMoveFile>> | null>(null);
  const close = () => setRead(null);

  async function exportFile() {
    const { fileName, text } = await data.exportFile();
    await sharer.shareJson(fileName, text);
  }

  async function chooseFile() {
    close();
    const picked = await sharer.pickFile();
    if (picked) setRead(await readMoveFile(picked));
  }

  async function importFile(file: MoveFile) {
    try {
      await data.commands.importFile(file);
    } catch (error) {
      console.warn(error);
      toast.error(
        t`Nothing was imported, because it could not be saved. Free some space and try again.`,
        { id: IMPORT_TOAST_ID },
      );
      return;
    }
    close();
    toast.success(t`Your family has moved in.`, { id: IMPORT_TOAST_ID });
    navigation.popTo('Tabs', { screen: 'Family' });
  }

  return (
    <StackScreen title={t`Move to a new phone`}>
      <View style={{ alignItems: 'center', gap: 4 }}>
        <Ghost pose="hello" size={120} />
        <Text colour="inkSoft" centred>
          {t`Nothing is kept in the cloud, so one file carries your children, moments, settings and history across.`}
        </Text>
      </View>
      <Card>
        <Text variant="heading">{t`1. On the old phone`}</Text>
        <Text colour="inkSoft">
          {t`Send the file to yourself. It holds your children’s names, so keep it private.`}
        </Text>
        <Button label={t`Export a file`} icon={Share2} onPress={exportFile} />
      </Card>
      <Card>
        <Text variant="heading">{t`2. On the new phone`}</Text>
        <Text colour="inkSoft">{t`Choose the file. You see what it holds before anything changes.`}</Text>
        <Button label={t`Import a file`} kind="secondary" icon={Download} onPress={chooseFile} />
      </Card>
      <Text variant="caption" centred>
        {t`Premium is not in the file. It follows your Google account.`}
      </Text>
      {read?.ok === true && (
        <ImportSheet {...read.summary} onImport={() => importFile(read.file)} onClose={close} />
      )}
      {read?.ok === false && <ProblemSheet problem={read} onRetry={chooseFile} onClose={close} />}
    </StackScreen>
  );
}
