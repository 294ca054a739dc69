import { type ReactElement, useState } from 'react';
import { FileRow } from '@/components/FileRow';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCanEdit, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { buildContractDeletion, type Contract, getContractState, listContractMonths } from '@/models/contracts';
import type { ScreenProps } from '@/types/navigation';
import { addToDate, getToday } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { ContractCard, MinutesBar } from './ContractCard';

const MONTHS_PER_PAGE = 12;

function MonthlyMinutes({ contract }: { contract: Contract }): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [shownCount, setShownCount] = useState(MONTHS_PER_PAGE);
  const months = listContractMonths(contract, getToday());
  const hasEnded = getContractState(contract, getToday()) === 'ended';
  if (months.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('contracts.minutesByMonth')}
        action={{
          label: t('visits.title'),
          onPress: () => navigation.navigate('VisitList', { module: contract.module, contractId: contract.id }),
        }}
      />
      <Card>
        {months.slice(0, shownCount).map((month, index) => (
          <MinutesBar
            key={month.firstDate}
            label={formatDate(month.firstDate, 'MMMM YYYY')}
            month={month}
            isClosed={hasEnded || index > 0}
          />
        ))}
        {months.length > shownCount && (
          <TextButton
            label={t('contracts.showEarlierMonths')}
            onPress={() => setShownCount(shownCount + MONTHS_PER_PAGE)}
          />
        )}
      </Card>
    </>
  );
}

function ContractDetail({ contract }: { contract: Contract }): ReactElement {
  const { id, module, firmId, kind, unitId, startAt, endAt, monthlyMinutes, fileUrl, notes } = contract;
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit(`${module}Contract:write`, contract);
  const canAddVisit = usePermission(`${module}Visit:write`);
  const state = getContractState(contract, getToday());
  const initialValues = { module, firmId, kind, unitId, monthlyMinutes, startAt: addToDate(endAt, 1, 'day') };
  const renewAction: SheetAction = {
    label: t('contracts.renew'),
    icon: 'refresh',
    onPress: () => navigation.navigate('ContractForm', { initialValues, isRenewal: true }),
  };

  function renderNextStep(): ReactElement | null {
    if (state === 'ended' && canEdit) return <Button {...renewAction} />;
    if (state !== 'active' || !canAddVisit) return null;
    return (
      <Button
        label={t('visits.add')}
        icon="add"
        onPress={() => navigation.navigate('VisitForm', { module, contract: { id, firmId, unitId } })}
      />
    );
  }

  return (
    <DetailLayout
      title={t('contracts.detailTitle')}
      type="contract"
      record={contract}
      canEdit={canEdit}
      onEdit={() => navigation.navigate('ContractForm', { id })}
      deletion={buildContractDeletion(contract)}
      actions={[canEdit && renewAction]}
      footer={renderNextStep()}
    >
      <ContractCard contract={contract} />
      <RowGroup>
        <FactRow label={t('contracts.term')} value={`${formatDate(startAt)} – ${formatDate(endAt)}`} />
        <FactRow
          label={t('contracts.fields.monthlyMinutes')}
          value={t('visits.minuteCount', { minutes: monthlyMinutes })}
        />
        {notes && <FactRow label={t('contracts.fields.notes')} value={notes} />}
        {fileUrl && <FileRow url={fileUrl} title={t('contracts.fields.fileUrl')} />}
      </RowGroup>
      <MonthlyMinutes contract={contract} />
    </DetailLayout>
  );
}

export function ContractDetailScreen({ route }: ScreenProps<'ContractDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="contract" id={route.params.id} title={t('contracts.detailTitle')}>
      {(contract) => <ContractDetail contract={contract} />}
    </RecordLoader>
  );
}
