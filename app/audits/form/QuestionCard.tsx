import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewActionCard } from '@/components/actions/NewActionCard';
import { TextField } from '@/components/form/TextField';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import { AnswerButtons } from './AnswerButtons';
import type { AuditForm, QuestionPath } from './auditForm';
import { useQuestionAction } from './useQuestionAction';

const MAX_NOTE_LENGTH = 2000;

interface Props {
  form: AuditForm;
  path: QuestionPath;
  question: Schemas['AuditQuestion'];
  number: number;
  onAddPhoto(): void;
}

export function QuestionCard({ form, path, question, number, onAddPhoto }: Props): ReactElement {
  const t = useTranslate();
  const [isOpened, setIsOpened] = useState(false);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { action, openAction, sheet } = useQuestionAction(form, path, question);
  const { text, answer, note, photoUrls = [] } = question;
  const hasAttachments = photoUrls.length > 0 || Boolean(action);
  const isExpanded = isOpened || isEditingNote || answer === 'fail' || hasAttachments || Boolean(note);

  function removePhoto(removedUrl: string): void {
    const remainingUrls = photoUrls.filter((url) => url !== removedUrl);
    form.setValue(`${path}.photoUrls`, remainingUrls, { shouldDirty: true });
  }

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Fill>
          <Typography variant="bodyStrong">{`${number}. ${text}`}</Typography>
        </Fill>
        {!isExpanded && (
          <View style={styles.expandButton}>
            <IconButton icon="attach" label={t('audits.attach', { number })} onPress={() => setIsOpened(true)} />
          </View>
        )}
      </Row>
      <AnswerButtons
        label={text}
        value={answer}
        onChange={(value) => form.setValue(`${path}.answer`, value, { shouldDirty: true })}
      />
      {isEditingNote && (
        <TextField
          control={form.control}
          name={`${path}.note`}
          kind="multiline"
          label={t('audits.note')}
          maxLength={MAX_NOTE_LENGTH}
          autoFocus
          onEndEditing={() => setIsEditingNote(false)}
        />
      )}
      {note && !isEditingNote ? <Typography>{note}</Typography> : null}
      {hasAttachments && (
        <Row isWrapping>
          {photoUrls.length > 0 && (
            <View style={styles.photos}>
              <PhotoGrid urls={photoUrls} onRemove={removePhoto} />
            </View>
          )}
          {action && (
            <View style={styles.action}>
              <NewActionCard action={action} onPress={openAction} />
            </View>
          )}
        </Row>
      )}
      {isExpanded && (
        <Row isWrapping gap="xl" style={styles.tools}>
          <TextButton icon="create-outline" label={t('audits.note')} onPress={() => setIsEditingNote(!isEditingNote)} />
          <TextButton icon="camera-outline" label={t('audits.photo')} onPress={onAddPhoto} />
          <TextButton icon="add-circle-outline" label={t('audits.action')} onPress={openAction} />
        </Row>
      )}
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  // The touch targets extend into the card's padding.
  expandButton: { margin: -SPACING.md },
  tools: { marginVertical: -SPACING.sm },
  photos: { flexShrink: 1 },
  action: { flexGrow: 1, flexBasis: 180 },
});
