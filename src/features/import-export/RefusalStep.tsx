import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import FileX from 'lucide-react-native/icons/file-x';
import type { ImportFileError } from '../../import-export/errors';
import { useCopyText } from '../../records/useCopyText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { PageHeading } from '../../ui/PageHeading';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { ActionRow } from '../../ui/SettingRows';
import { StaticRow } from '../../ui/StaticRow';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useHasRoomForIcon } from '../../ui/useHasRoomForIcon';
import { ActionBar } from './ActionBar';
import { StepIndicator } from './StepIndicator';
import type { ImportFlow } from './useImportFlow';

const MAX_DETAIL_LINE_COUNT = 4;

/** `detail` is "path: problem", or only a problem. */
function DetailRow({ detail }: { detail: string }) {
  const [, path, problem = detail] = /^(\S+): (.+)$/.exec(detail) ?? [];
  const hasIcon = useHasRoomForIcon();
  return (
    <StaticRow
      title={problem}
      subtitle={path}
      lineCount={MAX_DETAIL_LINE_COUNT}
      {...(hasIcon && { leading: <Icon glyph={CircleAlert} color="red" />, leadingWidth: 20 })}
    />
  );
}

interface RefusalStepProps {
  flow: ImportFlow;
  fileName: string;
  error: ImportFileError;
}

export function RefusalStep({ flow, fileName, error }: RefusalStepProps) {
  const title = `“${fileName}” can’t be imported`;
  const copyText = useCopyText();
  useAnnouncement(title);
  return (
    <>
      <ScrollContent>
        <StepIndicator currentLabel="File" />
        <PageHeading glyph={FileX} hue="red" title={title} message={error.message} />
        {error.details.length > 0 && (
          <Group title="What’s wrong in the file">
            <Card>
              {error.details.map((detail, index) => (
                <DetailRow key={index} detail={detail} />
              ))}
              <ActionRow
                title="Copy this list"
                glyph={Copy}
                onPress={() => void copyText('List', error.details.join('\n'))}
              />
            </Card>
          </Group>
        )}
      </ScrollContent>
      <ActionBar>
        <Button label="Choose a file" onPress={() => void flow.chooseFile()} />
      </ActionBar>
    </>
  );
}
