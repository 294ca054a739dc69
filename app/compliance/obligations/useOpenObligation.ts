import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDueTrainingForm } from '@/hooks/useDuePeople';
import { type Operation, useOperation } from '@/hooks/useOperation';
import { useReplicaFactory } from '@/hooks/useReplicaQuery';
import { useMembership } from '@/hooks/useSession';
import type { EmergencyTeam } from '@/models/emergencyTeams';
import { findDraftAnalysis, listWorkplaceTeams, type Obligation, type Workplace } from '@/models/obligations';
import { listSafetyTeam } from '@/models/organization';
import { listTrainingTopics } from '@/models/trainingTopics';
import type { Permission } from '@/types/api';

interface Destination {
  writePermission: Permission;
  /** For an obligation that is met, or that the member may not fix. */
  openRecords(obligation: Obligation): void;
  openFix(obligation: Obligation): void | Promise<void>;
}

/** Opens the screen that fixes an obligation of `workplace`, prefilled. */
export function useOpenObligation(workplace: Workplace): Operation<Obligation> {
  const navigation = useAppNavigation();
  const createReplica = useReplicaFactory();
  const trainingForm = useDueTrainingForm();
  const { permissions, role, unitScope } = useMembership();
  const isUnrestricted = unitScope.length === 0;
  const unitId = (isUnrestricted ? workplace.branchId : workplace.unitIds[0]) ?? undefined;

  function isEditable(record: { unitId: string | null }): boolean {
    return isUnrestricted || record.unitId !== null;
  }

  function createTeamDestination(kind: EmergencyTeam['kind']): Destination {
    return {
      writePermission: 'emergency:write',
      openRecords: () => navigation.navigate('Emergency'),
      async openFix() {
        const team = (await listWorkplaceTeams(createReplica(), workplace, kind)).find(isEditable);
        navigation.navigate('EmergencyTeamForm', team ? { id: team.id } : { kind, unitId });
      },
    };
  }

  function createDutyDestination(kind: 'employeeRepresentative' | 'safetyCommitteeMember'): Destination {
    return {
      writePermission: 'responsibility:write',
      openRecords: () => navigation.navigate('ResponsibilityList'),
      openFix: () => navigation.navigate('ResponsibilityForm', { kind }),
    };
  }

  function createVisitDestination(visitorRole: 'safety' | 'physician'): Destination {
    const openRecords = (): void => navigation.navigate('VisitList', { module: 'safety' });
    return {
      writePermission: 'safetyVisit:write',
      openRecords,
      async openFix() {
        if (role === visitorRole) return navigation.navigate('VisitForm', { unitId });
        const visitor = (await listSafetyTeam(createReplica())).find(
          ({ member }) => member.role === visitorRole,
        )?.member;
        if (visitor) navigation.navigate('VisitForm', { unitId, visitor: { id: visitor.id, firmId: visitor.firmId } });
        else if (permissions.includes('organization:write')) navigation.navigate('SafetyTeamForm');
        else openRecords();
      },
    };
  }

  const destinations: Record<Obligation['kind'], Destination> = {
    riskAnalysis: {
      writePermission: 'risk:write',
      openRecords: () => navigation.navigate('RiskAnalysisList'),
      async openFix({ recordId }) {
        const id = recordId ?? (await findDraftAnalysis(createReplica(), workplace))?.id;
        if (id) navigation.navigate('RiskAnalysisDetail', { id });
        else navigation.navigate('RiskAnalysisForm', { unitId });
      },
    },
    emergencyPlan: {
      writePermission: 'emergency:write',
      openRecords: ({ recordId: id }) =>
        id ? navigation.navigate('EmergencyPlanDetail', { id }) : navigation.navigate('Emergency'),
      async openFix({ recordId }) {
        const plan = await createReplica().findRecord('emergencyPlan', recordId);
        if (plan && !isEditable(plan)) navigation.navigate('EmergencyPlanDetail', { id: plan.id });
        else navigation.navigate('EmergencyPlanForm', { id: plan?.id, unitId });
      },
    },
    drill: {
      writePermission: 'drill:write',
      openRecords: ({ recordId: id }) =>
        id ? navigation.navigate('DrillDetail', { id }) : navigation.navigate('Emergency'),
      openFix: () => navigation.navigate('DrillForm', { unitId }),
    },
    basicTraining: {
      writePermission: 'training:write',
      openRecords: () => navigation.navigate('TrainingMatrix'),
      async openFix() {
        const topic = (await listTrainingTopics(createReplica())).find(
          ({ statutoryKind }) => statutoryKind === 'basic',
        );
        if (topic) trainingForm.run({ topicId: topic.id, unitId: unitId ?? null });
        else navigation.navigate('TrainingForm', { unitId });
      },
    },
    examination: {
      writePermission: 'examination:write',
      openRecords: ({ status }) =>
        navigation.navigate('ExaminationList', { unitId, category: status === 'met' ? 'all' : 'due' }),
      openFix: () => navigation.navigate('ExaminationList', { unitId, category: 'due' }),
    },
    firefightingTeam: createTeamDestination('firefighting'),
    rescueTeam: createTeamDestination('rescue'),
    protectionTeam: createTeamDestination('protection'),
    firstAidTeam: createTeamDestination('firstAid'),
    employeeRepresentative: createDutyDestination('employeeRepresentative'),
    safetyCommitteeMember: createDutyDestination('safetyCommitteeMember'),
    specialistMinutes: createVisitDestination('safety'),
    physicianMinutes: createVisitDestination('physician'),
  };

  return useOperation(async (obligation) => {
    const { writePermission, openRecords, openFix } = destinations[obligation.kind];
    if (obligation.status !== 'met' && permissions.includes(writePermission)) await openFix(obligation);
    else openRecords(obligation);
  });
}
