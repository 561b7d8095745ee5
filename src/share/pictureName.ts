/** "10 career goals" gives `laceup-10-career-goals.png`. */
export function pictureName(title: string): string {
  const words =
    title
      .slice(0, 60)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${["laceup", ...words].join("-")}.png`;
}
