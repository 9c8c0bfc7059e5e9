import { PAGE_DATA_ID, type SigningPageData } from '@paraph/domain/signingPage';

import { renderPage } from '../renderPage';
import { followVisibleArea } from './followVisibleArea';
import { SigningLink } from './link/SigningLink';
import { DeadLinkScreen } from './screens/DeadLinkScreen';
import { SigningPage } from './SigningPage';

const json = document.getElementById(PAGE_DATA_ID)?.textContent ?? '';
const data = JSON.parse(json) as SigningPageData;
const [, , token = ''] = location.pathname.split('/');

if ('deadLink' in data) {
  renderPage(<DeadLinkScreen reason={data.deadLink} />);
} else {
  document.title = `${data.invitation.title} · Paraph`;
  followVisibleArea();
  renderPage(<SigningPage link={new SigningLink(token, data)} />);
}
