import type { VisitContent } from '@meguricho/domain/visits/visit';

import type { SimulatedPhone } from './simulatedPhone';

/** A command that was rejected, interrupted by a kill or later discarded may or may not have had its effect. */
export interface UserCommand {
  isCertain: boolean;
}

export interface VisitWrite extends UserCommand {
  phone: SimulatedPhone;
  /** Null for the save. Every edit sets a new, unique note, which identifies the last edit applied. */
  before: VisitContent | null;
  after: VisitContent;
}

export interface VisitHistory {
  writes: VisitWrite[];
  deletes: UserCommand[];
}

export interface DocumentCommand extends UserCommand {
  key: string;
  isDelete: boolean;
}

/** What the user did, recorded without any knowledge of how the journal syncs. */
export interface UserHistory {
  visits: Map<string, VisitHistory>;
  documents: DocumentCommand[];
  /** Interrupted restores, each of which may have saved a visit whose id the user never saw. */
  unknownVisitCount: number;
}

export function getVisitHistory({ visits }: UserHistory, visitId: string): VisitHistory {
  const history = visits.get(visitId) ?? { writes: [], deletes: [] };
  visits.set(visitId, history);
  return history;
}
