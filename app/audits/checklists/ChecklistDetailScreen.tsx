import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncNotice } from '@/components/SyncNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countAuditsOfChecklist } from '@/models/audits';
import { buildChecklistDeletion, type Checklist } from '@/models/checklists';
import type { ScreenProps } from '@/types/navigation';
import { getQuestionNumber } from '../appearance';
import { ChecklistCard } from './ChecklistCard';

function ChecklistDetail({ checklist }: { checklist: Checklist }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id, module, sections } = checklist;
  const canEdit = useCanEdit(`${module}Checklist:write`, checklist);
  const canStart = usePermission(`${module}Audit:write`) && !checklist.isArchived;
  const isUnused = useReplicaQuery(countAuditsOfChecklist, id).data === 0;
  const deleteAction = useDeleteAction(buildChecklistDeletion(checklist));

  return (
    <Screen
      title={t('audits.checklists.checklist')}
      actions={[
        canEdit && {
          label: t('audits.checklists.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('ChecklistForm', { id }),
        },
        canEdit && isUnused && deleteAction,
      ]}
      footer={
        canStart && (
          <Button
            label={t('audits.start')}
            onPress={() => navigation.navigate('AuditForm', { module, checklistId: id })}
          />
        )
      }
    >
      <ScreenContent>
        <SyncNotice state={checklist.syncState} />
        <ChecklistCard checklist={checklist} />
        {sections.map(({ title, questions }, sectionIndex) => (
          <Fragment key={sectionIndex}>
            <SectionHeader title={title} />
            <Card>
              {questions.map(({ text }, index) => (
                <Row key={index} style={styles.question}>
                  <Typography
                    tone="neutral"
                    style={styles.number}
                  >{`${getQuestionNumber(sections, sectionIndex, index)}.`}</Typography>
                  <Fill>
                    <Typography>{text}</Typography>
                  </Fill>
                </Row>
              ))}
            </Card>
          </Fragment>
        ))}
      </ScreenContent>
    </Screen>
  );
}

export function ChecklistDetailScreen({ route }: ScreenProps<'ChecklistDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="checklist" id={route.params.id} title={t('audits.checklists.checklist')}>
      {(checklist) => <ChecklistDetail checklist={checklist} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ question: { alignItems: 'flex-start' }, number: { minWidth: 22 } });
