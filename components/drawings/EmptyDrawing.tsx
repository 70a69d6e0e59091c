import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';
import {
  BarricadeScene,
  ClearRoadScene,
  HardHatScene,
  NoSignalScene,
  PumpjackScene,
  TrafficConeScene,
  TruckScene,
} from './fieldScenes';
import {
  ChartScene,
  HourglassScene,
  InboxScene,
  PadlockScene,
  PermitScene,
  SearchScene,
  UploadedScene,
} from './officeScenes';
import { MutedLines } from './sceneParts';

const SCENES = {
  noJobs: PumpjackScene,
  noUnits: TruckScene,
  noPermits: PermitScene,
  noAlerts: ClearRoadScene,
  noReports: HardHatScene,
  emptyInbox: InboxScene,
  noResults: SearchScene,
  noChartData: ChartScene,
  offline: NoSignalScene,
  error: TrafficConeScene,
  unavailable: BarricadeScene,
  waiting: HourglassScene,
  permission: PadlockScene,
  allSent: UploadedScene,
};

type EmptyDrawingName = keyof typeof SCENES;

interface EmptyDrawingProps {
  name: EmptyDrawingName;
  width?: number;
}

/** Sets a scene on the shared backdrop. Scenes inherit their stroke and fill from here. */
export function EmptyDrawing({ name, width = 200 }: EmptyDrawingProps): ReactElement {
  const { colors } = useAppTheme();
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.65} viewBox="0 6 200 130">
        <Path d="M39 124a72 72 0 1 1 122 0Z" fill={colors.primaryTint} />
        <G
          fill={colors.card}
          stroke={colors.primaryText}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <MutedLines path="M10 124h7M26 124h148M183 124h7M66 133h22M98 133h36" />
          <Scene />
        </G>
      </Svg>
    </View>
  );
}
