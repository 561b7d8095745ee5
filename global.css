@tailwind base;
@tailwind components;
@tailwind utilities;

/* A share card's capture measures text against an inline image, which Tailwind's base makes a block. */
img {
  display: inline-block;
}
