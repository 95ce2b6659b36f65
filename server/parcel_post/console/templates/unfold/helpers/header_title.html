{# Omits the theme's first breadcrumb, the Django app, which the navigation does not have. #}
{% for part in parts|slice:"1:"|default:parts %}
  {% if forloop.last %}
    <a {% if part.link %}href="{{ part.link }}"{% endif %} class="truncate">
      {% if forloop.first %}{{ part.title|capfirst }}{% else %}{{ part.title }}{% endif %}
    </a>
  {% else %}
    <a href="{{ part.link }}">{{ part.title|capfirst }}</a>
    <span class="material-symbols-outlined mx-2 text-base-400" aria-hidden="true">chevron_right</span>
  {% endif %}
{% endfor %}
