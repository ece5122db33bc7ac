import { generateShortCode } from '../random';
import type { FakeLink, OrphanVisitType, VisitInput, VisitsSummary } from '../types';
import { toUnixSecond } from './toUnixSecond';
import type { VisitBatch } from './visitRuns';

export interface StoredLink extends FakeLink {
  id: number;
  isTitleResolved: boolean;
  /** The title was cut inside a UTF-8 sequence, so Shlink cannot encode the link as JSON. */
  isTitleCorrupt: boolean;
  visitBatches: VisitBatch[];
  visitsSummary: VisitsSummary;
}

export type LinkChanges = Partial<Omit<StoredLink, 'id' | 'shortCode' | 'domain'>>;

const MAX_CACHED_RESULT_COUNT = 500;
const SHORT_CODE_LENGTH = 5;

function getLinkKey(domain: string | null, shortCode: string): string {
  return `${domain ?? ''}/${shortCode}`;
}

export class LinkStore {
  /** Shlink lists a domain without links only if it is configured with redirects. */
  private readonly configuredDomains = new Set<string>();
  readonly tags = new Set<string>();
  readonly orphanBatches: VisitBatch[] = [];
  private readonly links = new Map<string, StoredLink>();
  private readonly cachedResults = new Map<string, unknown>();
  private lastId = 0;

  /** Returns the result of `compute`, which runs once per `key` until the next write. */
  getCachedResult<Result>(key: unknown[], compute: () => Result): Result {
    const cacheKey = JSON.stringify(key);
    if (!this.cachedResults.has(cacheKey)) {
      if (this.cachedResults.size >= MAX_CACHED_RESULT_COUNT) {
        this.invalidateCache();
      }
      this.cachedResults.set(cacheKey, compute());
    }
    return this.cachedResults.get(cacheKey) as Result;
  }

  /** Oldest first. */
  listLinks(): StoredLink[] {
    return Array.from(this.links.values());
  }

  /** The non-default domains, sorted. */
  listDomains(): string[] {
    return this.getCachedResult(['domains'], () => {
      const linkDomains = this.listLinks().flatMap(link => link.domain ?? []);
      return Array.from(new Set([...this.configuredDomains, ...linkDomains])).sort();
    });
  }

  addDomain(domain: string): void {
    this.configuredDomains.add(domain);
    this.invalidateCache();
  }

  findLink(domain: string | null, shortCode: string): StoredLink | undefined {
    return this.links.get(getLinkKey(domain, shortCode));
  }

  generateUnusedCode(domain: string | null): string {
    const shortCode = generateShortCode(++this.lastId, SHORT_CODE_LENGTH);
    return this.findLink(domain, shortCode) ? this.generateUnusedCode(domain) : shortCode;
  }

  addLink(fields: Pick<FakeLink, 'domain' | 'shortCode' | 'longUrl' | 'dateCreated'>): StoredLink {
    const key = getLinkKey(fields.domain, fields.shortCode);
    if (this.links.has(key)) {
      throw new Error(`domain and shortCode must be unique, received "${key}" twice`);
    }
    const link: StoredLink = {
      id: ++this.lastId,
      domain: fields.domain,
      shortCode: fields.shortCode,
      longUrl: fields.longUrl,
      dateCreated: fields.dateCreated,
      title: null,
      tags: [],
      validSince: null,
      validUntil: null,
      maxVisits: null,
      crawlable: false,
      forwardQuery: true,
      redirectRules: [],
      isTitleResolved: false,
      isTitleCorrupt: false,
      visitBatches: [],
      visitsSummary: { total: 0, nonBots: 0, bots: 0 },
    };
    this.links.set(key, link);
    this.invalidateCache();
    return link;
  }

  /** A field that is `undefined` stays unchanged. */
  updateLink(link: StoredLink, changes: LinkChanges): void {
    const definedChanges = Object.entries<unknown>(changes).filter(([, value]) => value !== undefined);
    Object.assign(link, Object.fromEntries(definedChanges));
    this.addTags(link.tags);
  }

  removeLink(link: StoredLink): void {
    this.links.delete(getLinkKey(link.domain, link.shortCode));
    this.invalidateCache();
  }

  addTags(names: string[]): void {
    names.forEach(name => this.tags.add(name));
    this.invalidateCache();
  }

  /** Replaces the tag on every link with `replacements`, which is empty for a deletion. */
  replaceTag(name: string, replacements: string[]): void {
    this.tags.delete(name);
    for (const link of this.listLinks().filter(candidate => candidate.tags.includes(name))) {
      link.tags = link.tags.flatMap(tag => (tag === name ? replacements : [tag]));
    }
    this.addTags(replacements);
  }

  addVisits(target: StoredLink | OrphanVisitType, input: VisitInput, now: Date): void {
    const { count = 1, date = now, range = { start: date, end: date }, isBot = false, ...details } = input;
    const isOrphan = typeof target === 'string';
    const batch: VisitBatch = {
      id: ++this.lastId,
      count,
      startSecond: toUnixSecond(range.start),
      endSecond: toUnixSecond(range.end),
      isBot,
      details,
      link: isOrphan ? null : target,
      orphanType: isOrphan ? target : null,
    };
    if (!Number.isInteger(count) || count < 0 || !(batch.startSecond <= batch.endSecond)) {
      throw new RangeError(
        `count must be an integer >= 0 and start <= end, received ${JSON.stringify(input)}`,
      );
    }

    if (isOrphan) {
      this.orphanBatches.push(batch);
    } else {
      target.visitBatches.push(batch);
      target.visitsSummary.total += count;
      target.visitsSummary[isBot ? 'bots' : 'nonBots'] += count;
    }
    this.invalidateCache();
  }

  private invalidateCache(): void {
    if (this.cachedResults.size > 0) {
      this.cachedResults.clear();
    }
  }
}
