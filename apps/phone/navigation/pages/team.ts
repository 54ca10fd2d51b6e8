import { TeamScreen } from '@/screens/pages/team/TeamScreen';
import type { Pages } from '../subject';

export type TeamParams = {
  Team: undefined;
};

export const teamPages: Pages<TeamParams> = {
  Team: { path: 'team', ownerOnly: true, screen: () => TeamScreen },
};
