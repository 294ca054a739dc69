import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { countAnswers } from '@/models/auditAnswers';
import type { Schemas } from '@/types/api';
import { describeAnswers, describeProgress, RESULT_APPEARANCE } from '../appearance';

const INCOMPLETE_APPEARANCE = { icon: 'ellipse-outline', tone: 'neutral' } as const;

interface Props {
  sections: Schemas['AuditSection'][];
  onOpen(sectionIndex: number): void;
}

export function SectionLinks({ sections, onOpen }: Props): ReactElement {
  return (
    <RowGroup>
      {sections.map((section, index) => {
        const { unanswered, fail } = countAnswers([section]);
        const result = fail > 0 ? 'findings' : 'pass';
        const { icon, tone } = unanswered > 0 ? INCOMPLETE_APPEARANCE : RESULT_APPEARANCE[result];
        return (
          <ListRow
            key={index}
            icon={icon}
            iconTone={tone}
            title={section.title}
            subtitle={unanswered > 0 ? describeProgress([section]) : describeAnswers([section])}
            onPress={() => onOpen(index)}
          />
        );
      })}
    </RowGroup>
  );
}
