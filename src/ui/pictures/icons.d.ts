/** Each of Lucide's drawings by itself, as `@icons/house`: the package's root holds them all. */
declare module '@icons/*' {
  const shape: import('lucide').IconNode;
  export default shape;
}
