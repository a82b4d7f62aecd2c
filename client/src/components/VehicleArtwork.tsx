import { findVehicleColourHex, VEHICLE_SHAPES, type VehicleClass } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

const SHADE_COLOR = '#0f172a';
const OUTLINE_COLOR = '#64748b';
const GREYED_COLOR = '#b6bcc6';

type VehicleArtworkProps = {
  vehicleClass: VehicleClass;
  /** A colour name. Without a known one, the class has its own colour. */
  colour?: string;
  width?: number;
  isGreyed?: boolean;
};

export const VehicleArtwork = ({
  vehicleClass,
  colour = '',
  width = 80,
  isGreyed = false,
}: VehicleArtworkProps): ReactElement => {
  const shape = VEHICLE_SHAPES[vehicleClass];
  const bodyColor = isGreyed ? GREYED_COLOR : (findVehicleColourHex(colour) ?? shape.defaultColor);
  return (
    <View aria-hidden style={{ opacity: isGreyed ? 0.45 : 1 }}>
      <Svg width={width} height={width / 2} viewBox="0 0 128 64">
        <Ellipse cx={64} cy={60} rx={57} ry={3} fill={SHADE_COLOR} opacity={0.16} />
        {/* The outline separates a white car from a light background, and a black car from a dark one. */}
        <Path d={shape.body} fill={bodyColor} stroke={OUTLINE_COLOR} strokeOpacity={0.6} strokeWidth={0.8} />
        <Path d={shape.sill} fill={SHADE_COLOR} opacity={0.28} />
        <Path d={shape.windows} fill={SHADE_COLOR} opacity={0.85} />
        <Path d={shape.reflection} fill="#ffffff" opacity={0.22} />
        <Path d={shape.seams} stroke={SHADE_COLOR} strokeOpacity={0.28} strokeWidth={0.8} />
        <Path
          d={shape.trim}
          stroke={SHADE_COLOR}
          strokeOpacity={0.55}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path d={shape.headlight} fill={isGreyed ? '#f1f5f9' : '#fef9c3'} />
        <Path d={shape.taillight} fill={isGreyed ? OUTLINE_COLOR : '#ef4444'} />
        {shape.wheelCentersX.map((centerX) => (
          <G key={centerX}>
            <Circle
              cx={centerX}
              cy={50}
              r={10.5}
              fill={SHADE_COLOR}
              stroke={OUTLINE_COLOR}
              strokeOpacity={0.5}
              strokeWidth={0.8}
            />
            <Circle cx={centerX} cy={50} r={5.6} fill="#cbd5e1" />
            <Circle cx={centerX} cy={50} r={1.8} fill={OUTLINE_COLOR} />
          </G>
        ))}
      </Svg>
    </View>
  );
};
