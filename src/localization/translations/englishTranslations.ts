import app from './en/app.json';
import common from './en/common.json';
import countries from './en/countries.json';
import errors from './en/errors.json';
import languages from './en/languages.json';
import linkDetail from './en/linkDetail.json';
import linkForm from './en/linkForm.json';
import links from './en/links.json';
import missingLinks from './en/missingLinks.json';
import redirectRules from './en/redirectRules.json';
import servers from './en/servers.json';
import settings from './en/settings.json';
import share from './en/share.json';
import stats from './en/stats.json';
import tags from './en/tags.json';

export const englishTranslations = {
  app,
  common,
  countries,
  errors,
  languages,
  linkDetail,
  linkForm,
  links,
  missingLinks,
  redirectRules,
  servers,
  settings,
  share,
  stats,
  tags,
};
