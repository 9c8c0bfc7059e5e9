import { renderPage } from '../renderPage';
import { VerifyPage } from './VerifyPage';

renderPage(<VerifyPage />);
