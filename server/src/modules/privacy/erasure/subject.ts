import { NotFoundError } from '../../../http/errors.js';
import type { ReadContext } from '../../../sync/context.js';
import { foldText } from '../../../utils/text.js';
import type { DeletionRequest } from '../requests/queries.js';
import { buildSearchSource, createWholeWordPattern, getSignificantDigits, type Identifiers } from './patterns.js';
import { hasMatch } from './redaction.js';
import { listProfileLinks, listProfiles, type Profile } from './subject-queries.js';

/** The person whom a request concerns. */
export interface Subject {
  profiles: Profile[];
  /** Other profiles that share a name, national ID, address or phone number with the subject. They stay unchanged. */
  namesakes: Profile[];
  identifiers: Identifiers;
  resultEmail: string | null;
}

function mergeIdentifiers(request: DeletionRequest, profiles: Profile[]): Identifiers {
  function listValues(kind: keyof Identifiers, requestValue: string | null): string[] {
    const values = [requestValue, ...profiles.flatMap(({ identifiers }) => identifiers[kind])];
    return [...new Set(values.filter((value) => value !== null))];
  }
  return {
    names: listValues('names', request.subjectName),
    nationalIds: listValues('nationalIds', request.nationalId),
    emails: listValues('emails', request.email),
    phones: listValues('phones', request.phone),
  };
}

function listContactKeys({ nationalIds, emails, phones }: Identifiers): string[] {
  return [...nationalIds, ...emails, ...phones.map(getSignificantDigits)].filter(Boolean);
}

function hasCommonValue(first: string[], second: string[]): boolean {
  return first.some((value) => second.includes(value));
}

/** Neither suffices alone: namesakes share a name, and relatives an address or a phone number. */
function isSamePerson(first: Identifiers, second: Identifiers): boolean {
  return (
    hasCommonValue(listContactKeys(first), listContactKeys(second)) &&
    hasCommonValue(first.names.map(foldText), second.names.map(foldText))
  );
}

/** `includedIds` are namesakes that the admin identifies as the subject. */
export async function resolveSubject(
  context: ReadContext,
  request: DeletionRequest,
  includedIds: string[],
): Promise<Subject> {
  const allProfiles = await listProfiles(context);
  const links = await listProfileLinks(context);
  const unknownId = includedIds.find((id) => !allProfiles.some((profile) => profile.id === id));
  if (unknownId) throw new NotFoundError('profile', unknownId);

  const profileIds = new Set([request.subjectId, ...includedIds]);
  const listOwnProfiles = (): Profile[] => allProfiles.filter(({ id }) => profileIds.has(id));
  // Each profile that is found can lead to another, such as from a member to their file, and on to its candidate.
  let previousCount = 0;
  while (profileIds.size > previousCount) {
    previousCount = profileIds.size;
    const knownIdentifiers = mergeIdentifiers(request, listOwnProfiles());
    const linkedIds = links.filter(({ ids }) => ids.some((id) => profileIds.has(id))).flatMap(({ ids }) => ids);
    const matchingProfiles = allProfiles.filter(({ identifiers }) => isSamePerson(identifiers, knownIdentifiers));
    for (const id of [...linkedIds, ...matchingProfiles.map((profile) => profile.id)]) profileIds.add(id);
  }

  const profiles = listOwnProfiles();
  const identifiers = mergeIdentifiers(request, profiles);
  const pattern = createWholeWordPattern(buildSearchSource(identifiers));
  return {
    profiles,
    namesakes: allProfiles.filter((profile) => !profileIds.has(profile.id) && hasMatch(profile.identifiers, pattern)),
    identifiers,
    resultEmail: request.email ?? profiles.find(({ email }) => email)?.email ?? null,
  };
}
