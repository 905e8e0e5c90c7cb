export interface DemoRecipe {
  name: string;
  /** A file in dishes/, without its extension. */
  picture?: string;
  servings?: number;
  ingredients: string[];
  steps: string[];
}

export const DEMO_RECIPES: DemoRecipe[] = [
  {
    name: "Pumpkin risotto",
    picture: "risotto",
    ingredients: [
      "300 g risotto rice",
      "600 g pumpkin",
      "1 onion, finely chopped",
      "1 l vegetable stock",
      "60 g parmesan",
      "30 g butter",
      "8 sage leaves",
    ],
    steps: [
      "Cube the pumpkin and roast it at 200 °C for 25 minutes.",
      "Soften the onion in half the butter, then stir in the rice.",
      "Add the hot stock a ladle at a time, stirring, for about 18 minutes.",
      "Fold in the pumpkin and parmesan. Crisp the sage in the rest of the butter and scatter it on top.",
    ],
  },
  {
    name: "Lentil soup with pumpkin",
    picture: "soup",
    servings: 6,
    ingredients: [
      "250 g red lentils",
      "400 g pumpkin",
      "2 onions",
      "2 carrots",
      "1,5 l vegetable stock",
      "1 tsp cumin",
      "salt",
    ],
    steps: [
      "Fry the onions and carrots with the cumin.",
      "Add the lentils, pumpkin and stock, and simmer for 25 minutes.",
      "Blend half of it, and season.",
    ],
  },
  {
    name: "Fish pie",
    picture: "pie",
    ingredients: [
      "500 g fish pie mix",
      "1 kg potatoes",
      "400 ml milk",
      "50 g butter",
      "2 tbsp flour",
      "150 g frozen peas",
      "Salt",
    ],
    steps: [
      "Boil and mash the potatoes.",
      "Make a white sauce, and stir in the fish and peas.",
      "Top with the mash and bake at 190 °C for 30 minutes.",
    ],
  },
  {
    name: "Veggie tacos",
    picture: "tacos",
    ingredients: [
      "8 tortillas",
      "2 400g tins black beans",
      "2 avocados",
      "3 tomatoes",
      "1 lime",
      "1 tsp cumin",
    ],
    steps: ["Warm the beans with the cumin.", "Chop everything else, and let everyone fill their own."],
  },
  {
    name: "Pizza night",
    picture: "pizza",
    ingredients: [
      "For the dough:",
      "500 g flour",
      "1 sachet yeast",
      "For the top:",
      "200 ml passata",
      "250 g mozzarella",
      "1 bunch basil",
    ],
    steps: [
      "Knead the flour and yeast with 320 ml of warm water, and leave it for two hours.",
      "Stretch, top and bake as hot as the oven goes.",
    ],
  },
  {
    name: "Sunday pancakes",
    picture: "pancakes",
    ingredients: ["200 g flour", "2 eggs", "300 ml milk", "1½ tsp baking powder", "1 punnet blueberries"],
    steps: [
      "Whisk everything but the berries, and rest it for ten minutes.",
      "Fry small ladlefuls until bubbles appear, then flip.",
    ],
  },
  {
    name: "Omelette",
    servings: 2,
    ingredients: ["4 eggs", "50 g cheddar", "10 g butter"],
    steps: ["Beat the eggs and cook them gently in the butter.", "Add the cheese and fold."],
  },
  {
    name: "Roast chicken",
    ingredients: ["1 whole chicken", "800 g potatoes", "4 carrots", "1 lemon"],
    steps: [
      "Put the lemon inside the chicken, and the vegetables around it.",
      "Roast at 190 °C for 80 minutes, and rest it for 15.",
    ],
  },
];
