import type { SkillField } from '@/types/keyword.types';

export const machineLearning: SkillField = {
  tool: `
    TensorFlow, PyTorch, Keras, JAX, scikit-learn|~sklearn, XGBoost, LightGBM, CatBoost
    Hugging Face, spaCy, NLTK, OpenCV, LangChain, LangGraph, LlamaIndex, MLflow, Kubeflow
    SageMaker|Amazon SageMaker|AWS SageMaker, Vertex AI, Azure Machine Learning|Azure ML
    Amazon Bedrock|AWS Bedrock, Weights & Biases, ONNX, TensorRT, vLLM, Dask, Pinecone, Weaviate
    Milvus, FAISS, pgvector, vector databases, feature stores, OpenAI API, BERT, !YOLO, GPUs
    DeepSpeed, Triton Inference Server, Ray Serve, PyTorch Lightning, CrewAI, AutoGen
    Semantic Kernel, Azure OpenAI, Qdrant, ChromaDB, Stable Diffusion, DVC, Optuna, SHAP
  `,
  method: `
    feature engineering, model training, model deployment, model evaluation, model validation
    model monitoring, model serving, fine-tuning, hyperparameter tuning, prompt engineering
    retrieval-augmented generation|!RAG, MLOps, supervised learning, unsupervised learning
    reinforcement learning, RLHF, transfer learning, ?classification, clustering, anomaly detection
    object detection, image segmentation, image processing, speech recognition, sentiment analysis
    named entity recognition, semantic search, information retrieval, data labeling|data annotation
    distributed training, dimensionality reduction, mathematical optimization, linear programming
    ?model development, model optimization, model compression, quantization, knowledge distillation
    LLM evaluation|evals, ?inference, text classification, topic modeling, machine translation
    optical character recognition|OCR, image classification, pose estimation, 3D reconstruction
    learning to rank, collaborative filtering, self-supervised learning, federated learning
    active learning, vector search
  `,
  domain: `
    machine learning|ML, deep learning, artificial intelligence|AI, generative AI|GenAI|Gen AI
    large language models|LLMs, natural language processing|NLP, computer vision, neural networks
    convolutional neural networks|CNNs, recurrent neural networks|RNNs, LSTM, diffusion models, GANs
    embeddings, recommender systems|recommendation systems, random forests, decision trees
    gradient boosting, AI agents|agentic AI, knowledge graphs, responsible AI, linear algebra
    Model Context Protocol|MCP, foundation models, transformer models|transformer architectures
    multimodal models, graph neural networks, conversational AI, AI safety, AI governance
    explainable AI, ML pipelines|machine learning pipelines, support vector machines
    multi-armed bandits, point clouds
  `,
};
