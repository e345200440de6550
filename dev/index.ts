import { registerRootComponent } from 'expo';
import { createDevApp } from './simulator/create-dev-app';
import { selectRootComponent } from './simulator/host';

registerRootComponent(selectRootComponent(createDevApp));
