import { registerRootComponent } from 'expo';
import { createPorts } from './src/adapters/create-ports';
import { scheduleServiceWorkerRegistration } from './src/adapters/service-worker';
import { createApp } from './src/shell/create-app';
import { createServices } from './src/shell/create-services';
import { routeContext } from './src/shell/route-context';
import { SERVER_URL } from './src/shell/server-url';

const services = createServices(createPorts(SERVER_URL));
registerRootComponent(createApp(services, { context: routeContext }));
void services.ready.then(scheduleServiceWorkerRegistration);
