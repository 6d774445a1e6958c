import type { Database } from '../database/query.js';
import { countSurveyChoices } from '../formats/survey.js';
import { splitFoldedWords } from '../text/search.js';
import { addMilliseconds, HOUR_MS } from '../time.js';
import { AgeBandSchema } from '../users/schemas.js';
import {
  listBrandIdsToRefresh,
  listPlayerGroups,
  listSurveyCampaigns,
  saveSnapshot,
  type PlayerGroup,
  type SurveyCampaign,
} from './insight-queries.js';
import type { Segments, SurveyResults } from './schemas.js';
import { MIN_GROUP_SIZE, suppressSmallCount, suppressSmallGroups } from './suppression.js';

/** A repeated job must not refresh a snapshot sooner, or a partner could watch one customer move a number. */
const MIN_SNAPSHOT_AGE_MS = 20 * HOUR_MS;
const MAX_NAMED_AREA_COUNT = 10;

function sumPeople(groups: { peopleCount: number }[]): number {
  return groups.reduce((total, { peopleCount }) => total + peopleCount, 0);
}

function suppressGroups<Group extends { peopleCount: number }>(groups: Group[]) {
  const visibleCounts = suppressSmallGroups(groups.map(({ peopleCount }) => peopleCount));
  return groups.map((group, index) => ({ ...group, peopleCount: visibleCounts[index] ?? null }));
}

/** Spellings of one area are merged under the most common. Small areas are merged too, because a name alone can identify. */
function groupByArea(players: PlayerGroup[]) {
  const areasByKey = new Map<string, { name: string; peopleCount: number }>();
  for (const { homeArea, peopleCount } of players) {
    if (homeArea === null) continue;
    const key = splitFoldedWords(homeArea).join(' ');
    const area = areasByKey.get(key) ?? { name: homeArea, peopleCount: 0 };
    areasByKey.set(key, { ...area, peopleCount: area.peopleCount + peopleCount });
  }
  const areas = [...areasByKey.values()].sort((left, right) => right.peopleCount - left.peopleCount);
  const namedAreas = areas
    .filter(({ peopleCount }) => peopleCount >= MIN_GROUP_SIZE)
    .slice(0, MAX_NAMED_AREA_COUNT);
  const otherCount = sumPeople(areas) - sumPeople(namedAreas);
  return otherCount > 0 ? [...namedAreas, { name: null, peopleCount: otherCount }] : namedAreas;
}

function computeSegments(players: PlayerGroup[]): Segments {
  const ageBands = AgeBandSchema.options.map((ageBand) => ({
    ageBand,
    peopleCount: sumPeople(players.filter((group) => group.ageBand === ageBand)),
  }));
  const areas = groupByArea(players);
  return {
    ageBands: suppressGroups(ageBands),
    ageTotal: suppressSmallCount(sumPeople(ageBands)),
    areas: suppressGroups(areas),
    areaTotal: suppressSmallCount(sumPeople(areas)),
  };
}

function computeSurveyResults({ config, choiceCounts }: SurveyCampaign): SurveyResults {
  const questions = config.questions.map((question, questionIndex) => {
    const choices = Array.from({ length: countSurveyChoices(question) }, (_, choiceIndex) => ({
      label: question.kind === 'rating' ? String(choiceIndex + 1) : (question.choices[choiceIndex] ?? ''),
      peopleCount: sumPeople(
        choiceCounts.filter(
          (count) => count.questionIndex === questionIndex && count.choiceIndex === choiceIndex,
        ),
      ),
    }));
    return { kind: question.kind, text: question.text, choices: suppressGroups(choices) };
  });
  const respondentCount = sumPeople(choiceCounts.filter(({ questionIndex }) => questionIndex === 0));
  return { respondentCount: suppressSmallCount(respondentCount), questions };
}

/** Segments exist for the brand as a whole: per campaign, the difference between two would reveal small groups. */
export async function refreshInsights(database: Database, now: Date): Promise<void> {
  for (const brandId of await listBrandIdsToRefresh(database, addMilliseconds(now, -MIN_SNAPSHOT_AGE_MS))) {
    const segments = computeSegments(await listPlayerGroups(database, brandId));
    const surveys = await listSurveyCampaigns(database, brandId);
    const surveysByCampaignId = Object.fromEntries(
      surveys.map((survey) => [survey.id, computeSurveyResults(survey)]),
    );
    await saveSnapshot(database, brandId, { segments, surveysByCampaignId }, now);
  }
}
