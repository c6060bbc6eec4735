import {createRoot} from 'react-dom/client';
import {loadIconFont} from '../shared/iconFont';
import {DevPage} from './DevPage';

loadIconFont();
createRoot(document.getElementById('page')!).render(<DevPage />);
