import type { EventName, EventProperties, UsageBatch } from '@trails/content';

export interface Analytics {
  /** Records an event. It never throws and never waits. */
  capture<Name extends EventName>(event: Name, properties: EventProperties[Name]): void;
}

export interface UsageCollector {
  /** Resolves to `settled` if the batch must not be sent again, whether or not it was accepted. */
  sendBatch(batch: UsageBatch): Promise<'settled' | 'retry'>;
}
