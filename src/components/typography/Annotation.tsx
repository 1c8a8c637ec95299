import { Text, type TextProps } from "./Text";

interface AnnotationProps extends Omit<TextProps, "variant" | "weight"> {
  rotationDegrees?: number;
}

/** A handwritten note. */
export function Annotation({
  color = "accent",
  rotationDegrees = -2,
  style,
  ...props
}: AnnotationProps) {
  // The font's slanted glyphs extend past their advance width; without padding they are clipped.
  const noteStyle = { paddingRight: 4, transform: [{ rotate: `${rotationDegrees}deg` }] };
  return <Text variant="annotation" color={color} style={[noteStyle, style]} {...props} />;
}
