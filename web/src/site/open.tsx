import { renderPage } from '../renderPage';
import { OpenAppPage } from './OpenAppPage';

renderPage(<OpenAppPage path={location.pathname} />);
