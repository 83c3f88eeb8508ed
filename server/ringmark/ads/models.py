"""The table of banners."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from ringmark.clock import get_current_time
from ringmark.database import Base


class Banner(Base):
    """The image is stored in the row, so that every host serves it and one backup covers it."""

    __tablename__ = "banners"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    alt_text: Mapped[str]
    link_url: Mapped[str]
    file_name: Mapped[str]
    image: Mapped[bytes] = mapped_column(deferred=True)
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
