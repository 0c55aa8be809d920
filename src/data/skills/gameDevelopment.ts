import type { SkillField } from '@/types/keyword.types';

export const gameDevelopment: SkillField = {
  tool: `
    !Unity|Unity3D, Unreal Engine|!Unreal|UE5, Godot, OpenGL, Vulkan, DirectX, HLSL, GLSL, shaders
    Wwise, FMOD, ARKit, ARCore, game engines
  `,
  method: `
    game design, game development, level design, gameplay programming, narrative design
    character design, concept art, environment art, texturing, motion capture, playtesting
    game balancing, live ops, procedural generation
  `,
  domain: `
    computer graphics, virtual reality|VR, augmented reality, mixed reality|XR
    multiplayer networking, physically based rendering|PBR, esports
  `,
};
