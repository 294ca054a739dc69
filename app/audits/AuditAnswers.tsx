import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Fill, Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import { ANSWER_APPEARANCE, describeAnswers, getQuestionNumber } from './appearance';

function AnswerRow({ question, number }: { question: Schemas['AuditQuestion']; number: number }): ReactElement {
  const t = useTranslate();
  const { text, answer, note, photoUrls = [] } = question;
  return (
    <View style={styles.row}>
      <Row gap="md">
        <Fill>
          <Typography variant="bodyMedium">{`${number}. ${text}`}</Typography>
        </Fill>
        <Badge {...ANSWER_APPEARANCE[answer]} label={t(`audits.answers.${answer}`)} />
      </Row>
      {note ? (
        <Typography selectable tone="neutral">
          {note}
        </Typography>
      ) : null}
      {photoUrls.length > 0 && <PhotoGrid urls={photoUrls} />}
    </View>
  );
}

/** One card per section. A collapsed section shows its failed questions only. */
export function AuditAnswers({ sections }: { sections: Schemas['AuditSection'][] }): ReactElement {
  const t = useTranslate();
  const [expandedIndexes, setExpandedIndexes] = useState<Record<number, boolean>>({});

  return (
    <>
      <SectionHeader title={t('audits.fields.sections')} />
      {sections.map((section, sectionIndex) => {
        const isExpanded = expandedIndexes[sectionIndex];
        return (
          <RowGroup key={sectionIndex}>
            <ListRow
              title={section.title}
              subtitle={describeAnswers([section])}
              trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
              onPress={() => setExpandedIndexes({ ...expandedIndexes, [sectionIndex]: !isExpanded })}
            />
            {section.questions.map(
              (question, index) =>
                (isExpanded || question.answer === 'fail') && (
                  <AnswerRow
                    key={index}
                    question={question}
                    number={getQuestionNumber(sections, sectionIndex, index)}
                  />
                ),
            )}
          </RowGroup>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
