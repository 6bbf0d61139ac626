import type { Position, WeatherCredit, WeatherReading } from '@mistmark/domain';

export interface WeatherProvider {
  credit: WeatherCredit;
  current(position: Position): Promise<WeatherReading>;
  hourly(position: Position): Promise<WeatherReading[]>;
}
