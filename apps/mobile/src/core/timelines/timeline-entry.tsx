import type { TimelineEntry } from '@brf/contract/core/timelines';
import type { DownloadEndpoint, JsonEndpoint } from '@brf/contract/protocol/endpoint';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { Icon } from '../../ui/content/icon.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { spacing, useColours } from '../../ui/theme.ts';
import { PhotoGrid } from '../files/photo-grid.tsx';
import { useFileUrl } from '../files/use-file-url.ts';
import { useOpenAttachment } from '../files/use-open-file.ts';

/** Who handles the record: the board, or the board and the caretakers. */
export type TimelineTeam = 'board' | 'staff';

/** The endpoints of the feature that owns a timeline. */
export interface TimelineSource {
  /** The path parameter that identifies the record, such as `{ faultId }`. */
  recordInput: Record<string, string>;
  createEntryEndpoint: JsonEndpoint;
  removeEntryEndpoint: JsonEndpoint;
  downloadFileEndpoint: DownloadEndpoint;
}

interface BylineProps {
  entry: TimelineEntry;
  team: TimelineTeam;
}

interface TextEntryProps extends BylineProps {
  source: TimelineSource;
}

interface TimelineEntryViewProps extends TextEntryProps {
  /** Undefined for an event that this version of the app does not know. */
  eventDescription: string | undefined;
}

function Byline({ entry: { authorName, isFromBoard, createdAt }, team }: BylineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const author =
    authorName !== null &&
    joinDetails(isFromBoard && t(`timelines.teams.${team}.name`), translateName(t, authorName));
  return <Caption>{joinDetails(author, formatDayAndTime(createdAt))}</Caption>;
}

function EventEntry({
  entry,
  team,
  description,
}: BylineProps & { description: string }): ReactNode {
  return (
    <Row gap="md" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
      <Icon icon={CircleDot} colour="primary" size={20} />
      <Column isFlexible>
        <Text variant="label">{description}</Text>
        <Byline entry={entry} team={team} />
      </Column>
    </Row>
  );
}

function TextEntry({ entry, team, source }: TextEntryProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { recordInput } = source;
  const removeEntry = useEndpointMutation(source.removeEntryEndpoint);
  const getFileUrl = useFileUrl(source.downloadFileEndpoint);
  const openAttachment = useOpenAttachment(source.downloadFileEndpoint);
  const isNote = entry.kind === 'note';
  const removeAction: MenuAction = {
    label: t('timelines.remove'),
    icon: Trash,
    confirmation: t('timelines.removeQuestion'),
    onPress: () => removeEntry({ ...recordInput, entryId: entry.id }),
  };

  return (
    <Card gap="sm" style={isNote && { backgroundColor: colours.warningMuted }}>
      <Row>
        <Column isFlexible>
          {isNote && (
            <Text variant="captionLabel" colour="warning">
              {t('timelines.kinds.note')}
            </Text>
          )}
          <Byline entry={entry} team={team} />
        </Column>
        {entry.isOwn && (
          <Column style={{ margin: -spacing.md, marginLeft: 0 }}>
            <ActionMenu title={t('timelines.options')} actions={[removeAction]} />
          </Column>
        )}
      </Row>
      {entry.body !== '' && <Text selectable>{entry.body}</Text>}
      <PhotoGrid
        photos={entry.photos}
        getUrl={(fileId, variant) => getFileUrl({ ...recordInput, fileId, variant })}
      />
      {entry.attachments.map((attachment) => (
        <Button
          key={attachment.id}
          variant="secondary"
          icon={FileText}
          label={attachment.name}
          onPress={() =>
            openAttachment({ ...recordInput, fileId: attachment.id, variant: 'full' }, attachment)
          }
        />
      ))}
    </Card>
  );
}

export function TimelineEntryView({
  eventDescription,
  ...props
}: TimelineEntryViewProps): ReactNode {
  const { t } = useTranslation();
  const { entry } = props;
  if (entry.kind === 'event' || entry.kind === 'unknown') {
    return <EventEntry {...props} description={eventDescription ?? t('common.unknownRecord')} />;
  }
  return entry.isRemoved ? (
    <EventEntry {...props} description={t(`timelines.removed.${entry.kind}`)} />
  ) : (
    <TextEntry {...props} />
  );
}
