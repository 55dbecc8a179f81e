from dev.demo_data.organisation import add_demo_data

__all__ = ["add_demo_data"]
