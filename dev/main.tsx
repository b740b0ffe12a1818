import { createRoot } from 'react-dom/client';
import { createBrowserPhone } from './browserPhone';
import { Workbench } from './panel/Workbench';
import './phone.css';

const browserPhone = createBrowserPhone();
createRoot(document.getElementById('root')!).render(
  <Workbench {...browserPhone} />,
);
