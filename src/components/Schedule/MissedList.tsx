import { memo } from 'react';
import { groupMissed } from '../../core/schedules/missedGroups';
import { useStoreValue } from '../../hooks/useStore';
import type { MissedStart } from '../../types/ledger';
import { Section } from '../Page/Section';
import { MissedRow } from './MissedRow';

/** The entry whose notification was pressed comes first, outlined. */
export const MissedList = memo(({ revealedId }: { revealedId?: string }) => {
  const missed = useStoreValue(state => state.facts.ledger.missed);
  const isRevealed = (group: MissedStart[]) =>
    group.some(({ id }) => id === revealedId);
  const groups = groupMissed(missed).sort(
    (a, b) => Number(isRevealed(b)) - Number(isRevealed(a)),
  );
  return (
    groups.length > 0 && (
      <Section title="Missed">
        {groups.map(group => (
          <MissedRow
            key={group[0].timer.id}
            group={group}
            isRevealed={isRevealed(group)}
          />
        ))}
      </Section>
    )
  );
});
