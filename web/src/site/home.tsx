import { renderPage } from '../renderPage';
import { HomePage } from './HomePage';

renderPage(<HomePage />);
