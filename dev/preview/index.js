import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { previewServices } from './previewServices';

registerRootComponent(() => <App services={previewServices} />);
