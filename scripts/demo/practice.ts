import { riskColors } from '@/config/theme';
import { plusDays, plusMonths, type Day, type Instant } from '@/domain/dates';
import type { Entry } from '@/domain/records';
import { fold } from '@/domain/search';
import type { Change, OutboxOp } from '@/domain/wire';
import { seededRandom, type Random } from './random';
import * as words from './words';

export interface PracticeOptions {
  clients: number;
  /** Findings, documents, devices and qualifications of each client. Without it, clients differ in size. */
  itemsPerClient?: number;
  today: Day;
  /** A team's own levels, least severe first. Without them, the practice brings three. */
  riskLevelIds?: readonly string[];
  seed?: number;
}

export const PRACTICE_SIZES = {
  demo: { clients: 60 },
  small: { clients: 10, itemsPerClient: 50 },
  large: { clients: 1_000, itemsPerClient: 50 },
  huge: { clients: 10_000, itemsPerClient: 50 },
} as const;

export const INSPECTOR = 'Alex Morgan';

interface Workbench {
  random: Random;
  riskLevelIds: readonly string[];
  /** The day so many days from today. */
  day: (offset: number) => Day;
  entries: Entry[];
}

interface Site {
  clientId: string;
  town: string;
  staff: string[];
  /** The share of its items that it lets run late. */
  neglect: number;
}

const morningOf = (day: Day): Instant => `${day}T09:00:00.000Z`;

/** An invented practice, the same for the same options. Parents come before their parts. */
export function generatePractice(options: PracticeOptions): Entry[] {
  const random = seededRandom(options.seed ?? 7);
  const days = new Map<number, Day>();
  const day = (offset: number): Day =>
    days.get(offset) ?? days.set(offset, plusDays(options.today, offset)).get(offset)!;
  const entries: Entry[] = [];
  const riskLevelIds =
    options.riskLevelIds ??
    (['Low', 'Medium', 'High'] as const).map((label, index) => {
      const color = Object.values(riskColors)[index]!;
      const record = { id: random.uuid(), updatedAt: morningOf(day(-400)), label, color, rank: index + 1 };
      entries.push({ entity: 'riskLevel', record });
      return record.id;
    });
  const bench = { random, riskLevelIds, day, entries };

  for (let index = 0; index < options.clients; index++) {
    const site = addClient(bench, index);
    const items = options.itemsPerClient ?? random.between(8, 26);
    const ofEachKind = Math.round(items * 0.12);
    addExpiringItems(bench, site, ofEachKind);
    const findings = items - 3 * ofEachKind;
    const recent = Math.ceil(findings * 0.6);
    addInspection(bench, site, findings - recent, -random.between(150, 330));
    addInspection(bench, site, recent, -random.between(3, 75));
  }
  return entries;
}

function addClient({ random, day, entries }: Workbench, index: number): Site {
  const { FIRMS, TRADES } = words;
  const firm = `${FIRMS[index % FIRMS.length]} ${TRADES[index % TRADES.length]}`;
  const branch = Math.floor(index / (FIRMS.length * TRADES.length));
  const town = random.pick(words.TOWNS);
  const createdAt = morningOf(day(-400));
  const record = {
    id: random.uuid(),
    updatedAt: createdAt,
    createdAt,
    name: branch > 0 ? `${firm} ${branch + 1}` : firm,
    contactEmail: index % 13 === 5 ? null : `safety@${fold(firm).replaceAll(' ', '-')}.example`,
    note: `${random.between(1, 140)} ${random.pick(words.STREETS)}, ${town}`,
    reminderTo: random.pick(['self', 'both', 'both'] as const),
  };
  entries.push({ entity: 'client', record });
  const staff = [0, 1, 2].map(() => random.pick(words.PEOPLE));
  return { clientId: record.id, town, staff, neglect: random.pick([0, 0, 0, 0, 0, 0.06, 0.12, 0.3]) };
}

function addExpiringItems({ random, day, entries }: Workbench, site: Site, count: number): void {
  const base = () => ({ id: random.uuid(), updatedAt: morningOf(day(-90)), clientId: site.clientId });
  const due = () => day(random.chance(site.neglect) ? -random.between(1, 40) : random.between(1, 360));
  const start = random.between(0, 100);
  for (let index = start; index < start + count; index++) {
    const nth = (names: string[]) => names[index % names.length]!;
    const device = { name: nth(words.DEVICES), serial: `SN-${random.between(10_000, 99_999)}` };
    const qualification = { title: nth(words.QUALIFICATIONS), staffName: nth(site.staff) };
    entries.push(
      { entity: 'document', record: { ...base(), title: nth(words.DOCUMENTS), expiresOn: due() } },
      {
        entity: 'device',
        record: { ...base(), ...device, lastReview: plusMonths(due(), -12), cycleMonths: 12 },
      },
      { entity: 'qualification', record: { ...base(), ...qualification, expiresOn: due() } },
    );
  }
}

/** `when` is the inspection's distance from today, in days. */
function addInspection(bench: Workbench, site: Site, findings: number, when: number): void {
  const { random, riskLevelIds, day, entries } = bench;
  const { clientId } = site;
  const updatedAt = morningOf(day(when));
  const inspection = {
    id: random.uuid(),
    updatedAt,
    clientId,
    title: random.pick(words.INSPECTIONS),
    date: day(when),
    location: `${site.town} site`,
    inspector: INSPECTOR,
  };
  entries.push({ entity: 'inspection', record: inspection });

  const start = random.between(0, 100);
  for (let order = 1; order <= findings; order++) {
    const [severity, description, action] = words.DEFECTS[(start + order * 5) % words.DEFECTS.length]!;
    const due = when + random.between(7, 130 - 45 * severity);
    const dated = severity > 0 || random.chance(0.7);
    const finding = {
      id: random.uuid(),
      updatedAt,
      clientId,
      inspectionId: inspection.id,
      description,
      action,
      location: random.pick(words.PLACES),
      riskLevelId: riskLevelIds[Math.min(severity, riskLevelIds.length - 1)]!,
      responsible: random.pick(site.staff),
      deadline: dated ? day(due) : null,
      status: 'open' as const,
      photoIds: [],
      order,
    };
    entries.push({ entity: 'finding', record: finding });

    const late = due < 0 && random.chance(site.neglect * (due < -60 ? 0.3 : 3));
    if (late || (due >= 0 && random.chance(0.6))) continue;
    const change =
      due > -20 && random.chance(0.15)
        ? { deadline: day(random.between(5, 80)), note: 'Waiting for parts.' }
        : { status: 'done' as const, note: random.pick(words.FOLLOW_UP_NOTES) };
    const stamp = morningOf(day(Math.min(-1, when + random.between(1, 20))));
    entries.push({
      entity: 'followUp',
      record: {
        id: random.uuid(),
        updatedAt: stamp,
        clientId,
        findingId: finding.id,
        by: INSPECTOR,
        ...change,
      },
    });
  }
}

/** The records as a pull delivers them. */
export const asChanges = (entries: readonly Entry[]): Change[] =>
  entries.map(({ entity, record }) => ({ entity, entityId: record.id, op: 'upsert', payload: record }));

/** The records as bodies for `POST /sync/push`, to be sent in order. */
export function asPushes(entries: readonly Entry[], size = 500): { ops: OutboxOp[] }[] {
  const ops = asChanges(entries).map((change) => ({
    ...change,
    id: change.entityId,
    createdAt: change.payload.updatedAt,
  }));
  return Array.from({ length: Math.ceil(ops.length / size) }, (_, index) => ({
    ops: ops.slice(index * size, (index + 1) * size),
  }));
}
