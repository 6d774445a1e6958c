import { useTranslation } from 'react-i18next';
import { useSurveyResults } from '../../services/analytics';
import { formatNumber } from '../../utils/numbers';
import { AppText, Metric, Panel, SectionBoundary, SectionLabel, SkeletonRows } from '../ui';
import { ShareRow } from './BarRow';
import { InsightsNote } from './InsightsNote';

export function SurveyResults({ campaignId }: { campaignId: string }) {
  const { t } = useTranslation('analytics');
  const query = useSurveyResults(campaignId);
  return (
    <>
      <SectionLabel title={t('survey.title')} />
      <SectionBoundary query={query} skeleton={<SkeletonRows count={2} height={120} />}>
        {({ results, ...snapshot }) => (
          <>
            {results?.respondentCount ? (
              <Metric value={formatNumber(results.respondentCount)} label={t('survey.respondents')} />
            ) : null}
            {results?.questions.map(({ kind, text, choices }, questionIndex) => (
              <Panel key={questionIndex} accent="secondary">
                <AppText variant="bodyBold">{text}</AppText>
                {choices.map(({ label, peopleCount }, choiceIndex) => (
                  <ShareRow
                    key={choiceIndex}
                    label={
                      kind === 'rating'
                        ? t('survey.rating', { rating: label, maxRating: choices.length })
                        : label
                    }
                    peopleCount={peopleCount}
                    totalCount={results.respondentCount}
                  />
                ))}
              </Panel>
            ))}
            <InsightsNote {...snapshot} />
          </>
        )}
      </SectionBoundary>
    </>
  );
}
