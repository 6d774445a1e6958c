import analytics from './analytics.json';
import billing from './billing.json';
import builder from './builder.json';
import campaigns from './campaigns.json';
import catalogue from './catalogue.json';
import common from './common.json';
import counter from './counter.json';
import deals from './deals.json';
import feed from './feed.json';
import legal from './legal.json';
import list from './list.json';
import menuImport from './menuImport.json';
import moments from './moments.json';
import nearby from './nearby.json';
import notices from './notices.json';
import onboarding from './onboarding.json';
import profile from './profile.json';
import rewards from './rewards.json';
import staff from './staff.json';
import stores from './stores.json';
import ui from './ui.json';
import wallet from './wallet.json';

export const fr = {
  analytics,
  billing,
  builder,
  campaigns,
  catalogue,
  common,
  counter,
  deals,
  feed,
  legal,
  list,
  menuImport,
  moments,
  nearby,
  notices,
  onboarding,
  profile,
  rewards,
  staff,
  stores,
  ui,
  wallet,
};
