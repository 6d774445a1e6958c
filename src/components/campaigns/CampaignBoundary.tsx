import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCampaign, type Campaign } from '../../services/campaigns';
import { QueryBoundary, Screen, ScreenHeader, SkeletonFields } from '../ui';

interface CampaignBoundaryProps {
  campaignId: string;
  title: string;
  /** Renders the whole screen. */
  children: (campaign: Campaign) => ReactNode;
}

/** Shows the loading, error and offline states of a form screen until its campaign has loaded. */
export function CampaignBoundary({ campaignId, title, children }: CampaignBoundaryProps) {
  const navigation = useNavigation();
  const query = useCampaign(campaignId);
  if (query.data) return children(query.data);
  return (
    <Screen header={<ScreenHeader title={title} onClose={navigation.goBack} />}>
      <QueryBoundary query={query} skeleton={<SkeletonFields />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
