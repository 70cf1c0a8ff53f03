import Svg, { Circle, Path } from "react-native-svg";
import { useColors, useThemeScheme } from "../theme.hooks";

const BODY_PATH =
	"M112 43 101 40.5C98.5 35.5 93 33.5 88 34L78 31.5 82.5 38C80 41 78.5 45 75 49 64 61 38 68 8 70L23 76 17 87C28 81 38 78.5 50 79 78 80 96 68 101 48.5Z";
const WING_PATH =
	"M73 44C70 26 50 16 24 8 25 17 30 24 39 29L29 28C31 36 37 41 46 43L39 44.5C42 51 47 55 54 56.5 62 53 69 49 73 44Z";

export function BrandMark({ size, onBrand }: { size: number; onBrand?: boolean }) {
	const colors = useColors();
	const fill = useThemeScheme() === "dark" || onBrand ? colors.onBrand : colors.primary;
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 -11 128 128">
			<Path d={BODY_PATH} fill={fill} />
			<Path d={WING_PATH} fill={fill} />
			<Path d="M42 93.5C74 98 101 89 113 63" fill="none" stroke={colors.accent} strokeWidth={5} strokeLinecap="round" />
			<Circle cx={113} cy={63} r={6.5} fill={colors.accent} />
		</Svg>
	);
}
