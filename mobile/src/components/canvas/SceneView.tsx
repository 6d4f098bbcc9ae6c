import type { GroupPrimitive, Primitive, Scene, Size } from '@levelmark/core';
import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Image, Path, Rect, Text } from 'react-native-svg';

import { FONTS } from '../../constants/theme';

const FONTS_BY_WEIGHT = { 400: FONTS.regular, 500: FONTS.medium, 700: FONTS.bold };

function renderScene(scene: Scene): ReactElement[] {
  return scene.map((primitive, index) => {
    const id = primitive.type === 'group' ? primitive.id : undefined;
    return <PrimitiveView key={id ?? index} primitive={primitive} />;
  });
}

function GroupView({ group }: { group: GroupPrimitive }): ReactElement {
  const { children, clipPathData, opacity, transform } = group;
  const clipId = useId();
  if (clipPathData === undefined) {
    return (
      <G opacity={opacity} transform={transform}>
        {renderScene(children)}
      </G>
    );
  }
  return (
    <G opacity={opacity} transform={transform}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={clipPathData} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} clipRule="evenodd">
        {renderScene(children)}
      </G>
    </G>
  );
}

const PrimitiveView = memo(function PrimitiveView({
  primitive,
}: {
  primitive: Primitive;
}): ReactElement {
  switch (primitive.type) {
    case 'group':
      return <GroupView group={primitive} />;
    case 'path': {
      const { type, ...attributes } = primitive;
      return <Path {...attributes} />;
    }
    case 'circle': {
      const { type, ...attributes } = primitive;
      return <Circle {...attributes} />;
    }
    case 'rect': {
      const { type, ...attributes } = primitive;
      return <Rect {...attributes} />;
    }
    case 'image': {
      const { type, ...attributes } = primitive;
      return <Image {...attributes} />;
    }
    case 'text': {
      const { type, text, fontWeight, ...attributes } = primitive;
      return (
        <Text {...attributes} fontFamily={FONTS_BY_WEIGHT[fontWeight]}>
          {text}
        </Text>
      );
    }
  }
});

interface SceneViewProps {
  scene: Scene;
  size: Size;
}

/** Draws `scene` in one `Svg`. A primitive that keeps its identity is not rendered again. */
export const SceneView = memo(function SceneView({ scene, size }: SceneViewProps): ReactElement {
  return (
    <Svg width={size.widthPx} height={size.heightPx} fill="none">
      {renderScene(scene)}
    </Svg>
  );
});
